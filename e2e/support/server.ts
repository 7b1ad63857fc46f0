import {PORTS, PROJECT_ID} from '@/dev/addresses';

/** Asks the Firestore emulator about a path under users/, past the rules. */
export const asAdmin = (path: string, request = {}) =>
  fetch(
    `http://127.0.0.1:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents/users/${path}`,
    {headers: {Authorization: 'Bearer owner'}, ...request},
  ).then(response => response.text());

/** The value is in Firestore's REST form, such as `{booleanValue: true}`. None removes the field. */
export const setUserField = (uid: string, name: string, value?: object) =>
  asAdmin(`${uid}?updateMask.fieldPaths=${name}`, {
    method: 'PATCH',
    body: JSON.stringify({fields: {[name]: value}}),
  });
