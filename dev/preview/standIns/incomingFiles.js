import {createFileInbox} from 'device/createFileInbox';
import {copyBrowserFileToCache} from './browserFiles';

const inbox = createFileInbox();

/** Delivers a File as another app's "Open in Keelmark" does. */
export async function deliverIncomingFile(file) {
  inbox.deliver(await copyBrowserFileToCache(file));
}

export const incomingFiles = {subscribe: inbox.subscribe};
