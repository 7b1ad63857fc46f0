import firebase from '../firebase.json';

/** The emulators never reach Google for a project whose id starts with demo-. */
export const PROJECT_ID = 'demo-inkmile';

const {auth, firestore, functions} = firebase.emulators;

export const PORTS = {
  app: 8081,
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
};
