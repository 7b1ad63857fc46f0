import {ask} from '@/store/dialogStore';

export const SAMPLE_EMAIL = 'sample@example.com';

/** Stands in for Google: the Auth emulator takes plain claims as an ID token. */
export async function chooseTestLogin() {
  const email = await ask({
    title: 'Choose a test login',
    message: 'Both live in the emulators on this computer.',
    choices: [
      {answer: 'empty@example.com', label: 'Empty diary', look: 'plain'},
      {answer: SAMPLE_EMAIL, label: 'Sample diary', look: 'plain'},
    ],
  });
  if (!email) throw new Error('Sign-in was cancelled.');
  return JSON.stringify({sub: email, email, email_verified: true});
}
