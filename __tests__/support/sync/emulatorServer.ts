import {signedInClient} from '../emulatorClient';

/** A new account's diary on the emulators, reached as the app reaches it. */
export async function createEmulatorServer() {
  const {uid, call, syncServer, firestore, close} = await signedInClient();
  const openAccount = () => call('openAccount');
  return {...syncServer(uid), uid, call, firestore, openAccount, close};
}
