import {BUILT_IN_TOOLS} from 'markup/tools';
import {storeServerConnection} from 'store/connections/storage';
import {updateDocument} from 'store/documents/thunks';
import {attachItems} from 'store/media/attachments';
import {addMediaDocuments} from 'store/media/mediaDocuments';
import {filesReceived, projectsReceived} from 'store/projects/slice';
import {createRemote} from 'store/projectSync/remote';
import {selectPages} from 'store/records/selectors';
import {addMarkups, addReply} from 'store/records/thunks';
import {createBinding} from 'store/sessions/bindDocuments';
import {attendanceReceived, sessionReceived} from 'store/sessions/slice';
import {TEST_USER} from './createTestStore';
import {drawMarkup, SAMPLE_TOOLS} from './markupFixtures';
import {buildJpeg} from './media/createMediaTestStore';
import {createPdfTestStore} from './pdfWorker/createPdfTestStore';
import {createTextPdf} from './pdfWorker/createTextPdf';

const POINTS = [100, 100, 300, 120, 200, 250];
const PERMISSIONS = {markup: true, save: true, print: true, addDocuments: true};

const createAttendee = ({id, displayName, initials, color}) => ({
  userId: id,
  displayName,
  initials,
  color,
  joinedAt: 1,
  permissions: PERMISSIONS,
});

/** What the listeners of a live session would deliver. */
export const SESSION_FEEDS = {
  attendees: [
    createAttendee(TEST_USER),
    createAttendee({...TEST_USER, id: 'architect', displayName: 'Architect'}),
  ],
  messages: [{id: 'm1', authorId: 'architect', text: 'See A2', updatedAt: 0}],
  activity: [{id: 'a1', kind: 'joined', actorName: 'Architect', createdAt: 1}],
};

/** Adds one markup of each type to the first page. The first has a photo and a reply. */
async function addSampleMarkups({store}, documentId, photo) {
  const [page] = selectPages(store.getState(), documentId);
  const tools = [BUILT_IN_TOOLS.cloud, ...SAMPLE_TOOLS];
  const [{id: markupId}] = await store.dispatch(
    addMarkups(
      documentId,
      tools.map(tool => drawMarkup(tool, POINTS, {page})),
    ),
  );
  await store.dispatch(attachItems({documentId, markupId}, [photo]));
  await store.dispatch(addReply(documentId, markupId, 'Patched'));
  return markupId;
}

async function addProjectAndSession({store}, {id: fileId, name}) {
  const projectId = 'project-1';
  const file = {name, version: 1, sizeBytes: 900, pageIds: ['page-1']};
  const session = {
    id: '123456789',
    name: 'Design review',
    projectId,
    hostId: TEST_USER.id,
    state: 'active',
    createdAt: 1,
    endsAt: Date.now() + 3_600_000,
    files: {[fileId]: file},
  };
  const memberIds = [TEST_USER.id, 'architect'];
  const files = [{...file, id: fileId, directoryNames: [], lock: null}];
  [
    projectsReceived([
      {id: projectId, name: 'Clinic', adminId: 'architect', memberIds},
    ]),
    filesReceived({projectId, files}),
    attendanceReceived({[session.id]: PERMISSIONS}),
    sessionReceived(session),
  ].forEach(action => store.dispatch(action));
  const binding = {...session, isActive: true, permissions: PERMISSIONS};
  const remote = createRemote({
    projectId,
    fileId,
    session: createBinding(binding),
  });
  await store.dispatch(updateDocument(fileId, {remote, pendingCount: 0}));
}

/**
 * Resolves `{store, services, markupId}` with something for every screen: the marked-up PDF "Plans", the photo
 * "Slab", a connection, and the PDF "Review" in the project "Clinic" and the session "Design review".
 */
export async function createPopulatedStore(options) {
  const app = await createPdfTestStore(options);
  const bytes = await createTextPdf(['Lobby', 'Stair']);
  const pickPhoto = async id => ({
    ...(await app.pickBytes(buildJpeg(), 'Slab.jpg')),
    id,
  });

  const plans = await app.importBytes(bytes, {name: 'Plans'});
  const markupId = await addSampleMarkups(app, plans.id, await pickPhoto('a'));
  await addProjectAndSession(
    app,
    await app.importBytes(bytes, {name: 'Review'}),
  );
  await app.store.dispatch(addMediaDocuments([await pickPhoto('b')], null));
  await app.store.dispatch(
    storeServerConnection({id: 'c1', provider: 'webdav', label: 'Office'}),
  );
  return {...app, markupId};
}
