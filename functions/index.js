import {initializeApp} from 'firebase-admin/app';

initializeApp();

export {serveMedia} from './media/serveMedia.js';
export {handleCommand} from './commands/handleCommand.js';
export {renderTiles} from './tiles/renderTiles.js';
export {syncStorage} from './storage/syncStorage.js';
export {handleOAuthRedirect} from './storage/handleOAuthRedirect.js';
