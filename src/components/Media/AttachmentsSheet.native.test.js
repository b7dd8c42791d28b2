import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ServicesContext} from 'hooks/useServices';
import {userChanged} from 'store/account/slice';
import {mediaFreed} from 'store/media/slice';
import {TEST_USER} from '../../../test/createTestStore';
import {
  DOCUMENT_ID,
  buildVideo,
  createMediaTestStore,
} from '../../../test/media/createMediaTestStore';
import AttachmentsSheet from './AttachmentsSheet';

// The sheet works on local records only.
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 1194, height: 834},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

let app;

function renderSheet(markupId) {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <ServicesContext.Provider value={app.services}>
        <Provider store={app.store}>
          <AttachmentsSheet
            documentId={DOCUMENT_ID}
            markup={{id: markupId}}
            onClose={jest.fn()}
          />
        </Provider>
      </ServicesContext.Provider>
    </SafeAreaProvider>,
  );
  // The event bubbles from this button to the carousel, which draws once it is measured.
  fireEvent(screen.getByLabelText('Full screen'), 'layout', {
    nativeEvent: {layout: {width: 680, height: 430}},
  });
}

const listImageUris = () =>
  screen.root.findAllByType('Image').map(image => image.props.source.uri);

beforeEach(async () => {
  app = await createMediaTestStore({
    isOnline: false,
    VideoPlayer: 'VideoPlayer',
  });
});

test('loads the full image of the current photo only', async () => {
  const {markupId, mediaId} = await app.attachToNewMarkup();
  await app.attach(markupId, [await app.pickItem(), await app.pickItem()]);

  renderSheet(markupId);

  expect(listImageUris().filter(uri => !uri.includes('thumbnail'))).toEqual([
    expect.stringContaining(mediaId),
  ]);
});

test('offers no editing of a colleague’s attachment', async () => {
  const {markupId} = await app.attachToNewMarkup();
  app.store.dispatch(userChanged({...TEST_USER, id: 'architect'}));

  renderSheet(markupId);

  expect(screen.queryAllByLabelText(/^(Draw|Delete|Caption)$/)).toEqual([]);
  expect(screen.getByRole('button', {name: 'Share'})).toBeOnTheScreen();
});

test('says that a photo which is not on the device needs a connection', async () => {
  const {markupId, mediaId} = await app.attachToNewMarkup();
  app.store.dispatch(mediaFreed([mediaId]));

  renderSheet(markupId);

  expect(screen.getByText('Offline — reconnect to continue')).toBeOnTheScreen();
});

test('explains a video that the player cannot play', async () => {
  const {markupId} = await app.attachToNewMarkup('clip.mp4', buildVideo(18));
  renderSheet(markupId);

  fireEvent.press(screen.getByLabelText('Play video'));
  await act(async () => screen.root.findByType('VideoPlayer').props.onError());

  expect(screen.getByText(/This video can’t be played here/)).toBeOnTheScreen();
});
