import {handlers} from './handlers';
import {browserPlatform} from './runtime/browserPlatform';
import {startRuntime} from './runtime/startRuntime';

const receiveFrame = startRuntime(handlers, browserPlatform);

// iOS dispatches on window and Android on document; a capture listener receives both.
window.addEventListener('message', event => receiveFrame(event.data), true);
