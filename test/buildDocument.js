import {saveDocument} from 'store/documents/thunks';

export const TEST_PAGE = {
  id: 'page-1',
  label: '1',
  box: [0, 0, 2592, 1728],
  rotation: 0,
  userUnit: 1,
};

export function buildRectangle(fields) {
  return {
    pageId: TEST_PAGE.id,
    type: 'rectangle',
    geometry: [100, 100, 300, 200],
    style: {color: '#E0261B', width: 2, opacity: 1},
    ...fields,
  };
}

/** Stores a one-page document without the PDF worker, for tests of its records. */
export async function addTestDocument({store, services}, fields) {
  const document = {
    id: 'document-1',
    kind: 'pdf',
    directoryId: null,
    name: 'Plans',
    filePath: 'test/plans.pdf',
    structurePath: 'test/plans.json',
    thumbnailPath: null,
    sizeBytes: 8,
    pageCount: 1,
    markupCount: 0,
    lastPunchNumber: 0,
    createdAt: 1,
    updatedAt: 1,
    openedAt: null,
    lastViewport: null,
    remote: null,
    ...fields,
  };
  const structure = {
    pages: [TEST_PAGE],
    annotations: [],
    permissions: {canAnnotate: true, canModify: true, canPrint: true},
  };
  await services.fileSystem.writeText(document.filePath, '%PDF-1.7');
  await services.fileSystem.writeText(
    document.structurePath,
    JSON.stringify(structure),
  );
  return store.dispatch(saveDocument(document));
}
