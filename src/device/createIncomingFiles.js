import {exists} from '@dr.pogodin/react-native-fs';
import {Linking} from 'react-native';
import {deviceText} from 'localization/device';
import {createSerialQueue} from 'services/createSerialQueue';
import {createFileInbox} from './createFileInbox';
import {adoptExternalFile} from './fileSystem';

/**
 * Receives "Open in Keelmark". iOS gives a file:// URL in the app's Inbox. Android gives a
 * content:// URL, to which MainActivity appends `#DELIVERY_ID/FILE_NAME`.
 */
export function createIncomingFiles(crashReporter) {
  const inbox = createFileInbox();
  const queue = createSerialQueue();
  const receivedUrls = new Set();

  // The launch URL is reported on every query, and on iOS also as an event.
  function isNewDelivery(url) {
    if (url.startsWith('file://')) {
      return exists(decodeURIComponent(url));
    }
    return url.startsWith('content://') && !receivedUrls.has(url);
  }

  async function receiveUrl(url) {
    if (!url || !(await isNewDelivery(url))) {
      return;
    }
    receivedUrls.add(url);
    const name =
      decodeURIComponent(url.split('/').pop()) || deviceText.untitledFile;
    const file = await adoptExternalFile(url.split('#')[0]).then(
      copy => ({name, mimeType: 'application/pdf', ...copy}),
      error => ({name, error}),
    );
    inbox.deliver(file);
  }

  function enqueueUrl(urlOrPromise) {
    queue
      .runTask(async () => receiveUrl(await urlOrPromise))
      .catch(crashReporter.notify);
  }

  // Android's read permission can end before the user has signed in, so copying starts now.
  Linking.addEventListener('url', ({url}) => enqueueUrl(url));
  enqueueUrl(Linking.getInitialURL());

  return {
    subscribe(listener) {
      // Android can start a new activity, with a new launch URL, in a running process.
      enqueueUrl(Linking.getInitialURL());
      return inbox.subscribe(listener);
    },
  };
}
