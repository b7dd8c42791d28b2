import {initializeApp} from 'firebase-admin/app';

initializeApp();

export {serveMedia} from './media/serveMedia.js';
