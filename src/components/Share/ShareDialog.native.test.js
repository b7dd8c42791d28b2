import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {saveMedia} from 'store/media/thunks';
import {structureReplaced} from 'store/records/reducer';
import {selectStructure} from 'store/records/selectors';
import {addMarkups, editRecords, loadDocument} from 'store/records/thunks';
import {addTestDocument, buildRectangle} from '../../../test/buildDocument';
import {createTestStore, TEST_USER} from '../../../test/createTestStore';
import ShareDialog from './ShareDialog';

const INSETS = {top: 24, right: 0, bottom: 20, left: 0};

/** Renders the dialog for a document with one markup. The worker is a mock that resolves at once. */
async function renderDialog({structureFields, videoSizeBytes} = {}) {
  const shareFile = jest.fn();
  const testStore = await createTestStore({shareSheet: {shareFile}});
  const {store, services} = testStore;
  const request = jest
    .spyOn(services.pdfWorker, 'request')
    .mockResolvedValue({missingCharacters: []});
  const {id: documentId} = await addTestDocument(testStore);
  await store.dispatch(loadDocument(documentId));
  const structure = {
    ...selectStructure(store.getState(), documentId),
    ...structureFields,
  };
  store.dispatch(structureReplaced({documentId, structure}));
  const [markup] = await store.dispatch(
    addMarkups(documentId, [buildRectangle()]),
  );
  if (videoSizeBytes) {
    const video = {kind: 'video', sizeBytes: videoSizeBytes};
    await store.dispatch(
      saveMedia({
        ...video,
        id: 'clip',
        path: `accounts/${TEST_USER.id}/media/clip.mp4`,
      }),
    );
    const attachment = {
      ...video,
      markupId: markup.id,
      mediaId: 'clip',
      order: 0,
    };
    await store.dispatch(editRecords(documentId, {attachments: [attachment]}));
  }
  const {unmount} = render(
    <Provider store={store}>
      <SafeAreaInsetsContext.Provider value={INSETS}>
        <ShareDialog documentId={documentId} onClose={jest.fn()} />
      </SafeAreaInsetsContext.Provider>
    </Provider>,
  );
  return {request, shareFile, unmount};
}

function pressShare() {
  return act(async () => {
    fireEvent.press(screen.getByRole('button', {name: 'Share'}));
  });
}

beforeEach(() => jest.useFakeTimers());

test('opens the share sheet once, after the modal is gone', async () => {
  const {shareFile} = await renderDialog();

  await pressShare();
  if (Platform.OS === 'ios') {
    expect(shareFile).not.toHaveBeenCalled();
    await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
  }

  expect(shareFile.mock.calls).toMatchObject([[{fileName: 'Plans.pdf'}]]);
});

test('closing the dialog aborts a running export', async () => {
  const {request, unmount} = await renderDialog();
  request.mockReturnValue(new Promise(() => {}));
  await pressShare();

  unmount();

  expect(request.mock.lastCall[2].signal.aborted).toBe(true);
});

test('above 25 MB, videos can be left out', async () => {
  const {request} = await renderDialog({videoSizeBytes: 26e6});

  fireEvent.press(screen.getByRole('checkbox', {name: 'Leave out videos'}));
  await pressShare();

  expect(request.mock.lastCall[1].content.attachments).toEqual([]);
});

test('below 25 MB, nothing is asked about videos', async () => {
  await renderDialog({videoSizeBytes: 24e6});

  expect(screen.queryByText('Leave out videos')).toBeNull();
});

test('says beforehand that a certification forbids comments', async () => {
  await renderDialog({
    structureFields: {isSigned: true, certificationLevel: 2},
  });

  expect(screen.getByText(/certification as invalid/)).toBeTruthy();
});

test('says that flattening invalidates a signature', async () => {
  await renderDialog({structureFields: {isSigned: true}});

  fireEvent.press(screen.getByRole('radio', {name: 'Flattened PDF'}));

  expect(screen.getByText(/signature won’t be valid/)).toBeTruthy();
});
