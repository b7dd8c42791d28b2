import {act, render, screen} from '@testing-library/react-native';
import {WebView} from 'react-native-webview';
import PdfWorkerMount from 'components/PdfWorkerMount';
import {ServicesContext} from 'hooks/useServices';
import {PdfWorkerClient} from 'services/pdfWorker/PdfWorkerClient';
import {encodeFrames} from 'services/pdfWorker/protocol';
import {createMemoryFileSystem} from '../../dev/standIns/createMemoryFileSystem';
import page from '../../pdf-worker/generated/page.json';
import PdfWorkerHost from './PdfWorkerHost';

jest.mock('react-native-webview', () => {
  const {Component} = require('react');
  return {
    WebView: class extends Component {
      postMessage = jest.fn();
      render() {
        return null;
      }
    },
  };
});

let fileSystem;
let pdfWorker;

const getWebView = () => screen.UNSAFE_getByType(WebView);
const flushTasks = () => act(() => jest.advanceTimersByTimeAsync(0));

async function sendFromPage(message) {
  const [data] = encodeFrames(message);
  await act(async () => getWebView().props.onMessage({nativeEvent: {data}}));
}

async function mountHost() {
  pdfWorker = new PdfWorkerClient({fileSystem});
  render(
    <ServicesContext.Provider value={{pdfWorker, PdfWorkerHost}}>
      <PdfWorkerMount />
    </ServicesContext.Provider>,
  );
  await flushTasks();
}

beforeEach(() => {
  jest.useFakeTimers();
  fileSystem = {
    ...createMemoryFileSystem(),
    getFileUri: path => `file:///data/${path}`,
  };
});

afterEach(() => jest.useRealTimers());

test('loads the page from the directory that the WebView may read', async () => {
  await mountHost();

  const {source, allowingReadAccessToURL} = getWebView().props;
  expect(
    await fileSystem.readText(source.uri.replace(allowingReadAccessToURL, '')),
  ).toBe(page.html);
});

test('lets the WebView load nothing but the page', async () => {
  await mountHost();

  const {source, onShouldStartLoadWithRequest} = getWebView().props;
  const urls = [source.uri, 'https://example.com/', 'file:///data/other.html'];
  expect(urls.map(url => onShouldStartLoadWithRequest({url}))).toEqual([
    true,
    false,
    false,
  ]);
});

test('falls back to the inline page when the file never reports ready', async () => {
  await mountHost();

  await act(() => jest.advanceTimersByTimeAsync(20_000));

  expect(getWebView().props.source).toEqual({html: page.html});
});

test('falls back to the inline page when storage is full', async () => {
  fileSystem.setStorageFull(true);

  await mountHost();

  expect(getWebView().props.source).toEqual({html: page.html});
});

test('is unavailable when the WebView has no WebAssembly', async () => {
  await mountHost();

  await sendFromPage({type: 'ready', hasWebAssembly: false});
  await sendFromPage({type: 'ready', hasWebAssembly: false});

  expect(pdfWorker.getState().status).toBe('unavailable');
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'repeats the running request in a new WebView after %s',
  async eventName => {
    await mountHost();
    await sendFromPage({type: 'ready', hasWebAssembly: true});
    const [requestCall] = getWebView().instance.postMessage.mock.calls;

    await act(async () => getWebView().props[eventName]());
    await flushTasks();
    await sendFromPage({type: 'ready', hasWebAssembly: true});

    expect(getWebView().instance.postMessage.mock.calls).toEqual([requestCall]);
  },
);
