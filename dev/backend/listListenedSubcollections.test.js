import {listListenedSubcollections} from './listListenedSubcollections';

const LISTEN_URL = '/google.firestore.v1.Firestore/Listen/channel?VER=8';
const ROOT = 'projects/demo-keelmark/databases/(default)/documents';

const buildQueryMessage = (parent, collectionId) => ({
  addTarget: {query: {parent, structuredQuery: {from: [{collectionId}]}}},
});

function encodeMessages(messages) {
  const parameters = new URLSearchParams({count: messages.length, ofs: 0});
  messages.forEach((message, index) =>
    parameters.set(`req${index}___data__`, JSON.stringify(message)),
  );
  return String(parameters);
}

test('lists each subcollection of a request once', () => {
  const body = encodeMessages([
    buildQueryMessage(`${ROOT}/sessions/1`, 'presence'),
    buildQueryMessage(`${ROOT}/sessions/1`, 'messages'),
    buildQueryMessage(`${ROOT}/sessions/1`, 'presence'),
  ]);

  expect(listListenedSubcollections(LISTEN_URL, body)).toEqual([
    `${ROOT}/sessions/1/presence`,
    `${ROOT}/sessions/1/messages`,
  ]);
});

test.each([
  ['a root query', buildQueryMessage(ROOT, 'projects')],
  ['a document', {addTarget: {documents: {documents: [`${ROOT}/sessions/1`]}}}],
  ['a removal', {removeTarget: 2}],
])('lists nothing for %s', (description, message) => {
  expect(
    listListenedSubcollections(LISTEN_URL, encodeMessages([message])),
  ).toEqual([]);
});
