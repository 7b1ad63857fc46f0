import {initializeApp} from 'firebase-admin/app';

initializeApp();

export {openAccount} from './account/openAccount';
