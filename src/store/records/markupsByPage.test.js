import fc from 'fast-check';
import {PROPERTY_OPTIONS} from '../../../test/markupFixtures';
import recordsReducer, {
  documentLoaded,
  recordsReceived,
  structureReplaced,
} from './reducer';
import {selectMarkupCount, selectMarkups, selectPageMarkups} from './selectors';

const documentId = 'document-1';
const PAGES = [{id: 'page-1'}, {id: 'page-2'}];

const reduceState = (state, action) => ({
  records: recordsReducer(state.records, action),
});

const receiveMarkups = (state, markups) =>
  reduceState(state, recordsReceived({documentId, recordsByKind: {markups}}));

const EMPTY_STATE = reduceState(
  {},
  documentLoaded({
    documentId,
    structure: {pages: PAGES},
    recordsByKind: {},
    lastPunchNumber: 0,
  }),
);

// Writes of up to 150 records take both the splice and the sort.
const writesArbitrary = fc.array(
  fc.array(
    fc.record({
      id: fc.nat(99).map(String),
      pageId: fc.constantFrom('page-1', 'page-2', 'deleted-page'),
      zIndex: fc.nat(20),
      deleted: fc.boolean(),
    }),
    {maxLength: 150, size: 'max'},
  ),
);

test('a page lists its markups by zIndex and then id after any writes', () => {
  fc.assert(
    fc.property(writesArbitrary, writes => {
      const state = writes.reduce(receiveMarkups, EMPTY_STATE);

      const expectedMarkups = selectMarkups(state, documentId)
        .filter(markup => markup.pageId === 'page-1')
        .sort((a, b) => a.zIndex - b.zIndex || a.id.localeCompare(b.id));
      expect(selectPageMarkups(state, documentId, 'page-1')).toEqual(
        expectedMarkups,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('the count omits deleted markups and those of deleted pages', () => {
  const state = receiveMarkups(EMPTY_STATE, [
    {id: 'a', pageId: 'page-1', zIndex: 1},
    {id: 'b', pageId: 'page-2', zIndex: 2},
    {id: 'c', pageId: 'deleted-page', zIndex: 3},
    {id: 'd', deleted: true},
  ]);

  expect(selectMarkupCount(state, documentId)).toBe(2);
});

test('an edit on one page keeps the array of another page', () => {
  const state = receiveMarkups(EMPTY_STATE, [
    {id: 'a', pageId: 'page-1', zIndex: 1},
  ]);

  const nextState = receiveMarkups(state, [
    {id: 'b', pageId: 'page-2', zIndex: 2},
  ]);

  expect(selectPageMarkups(nextState, documentId, 'page-1')).toBe(
    selectPageMarkups(state, documentId, 'page-1'),
  );
});

test('a deleted page lists no markups', () => {
  const state = receiveMarkups(EMPTY_STATE, [
    {id: 'a', pageId: 'page-1', zIndex: 1},
  ]);

  const nextState = reduceState(
    state,
    structureReplaced({documentId, structure: {pages: PAGES.slice(1)}}),
  );

  expect(selectPageMarkups(nextState, documentId, 'page-1')).toEqual([]);
});
