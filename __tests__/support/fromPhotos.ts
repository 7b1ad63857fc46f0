import {addRoll} from '@/services/photos/addRoll';
import {changeRoll, choosePhotos} from '@/services/photos/choosePhotos';

import {anAccount} from './nodeAccount';
import {aPick} from './nodeEditing';

export const rollOf = account =>
  account.transfers.photos.state.getState().stage.roll;
export const sizes = account =>
  rollOf(account).proposals.map(({shots}) => shots.length);
export const diaryOf = account => account.view.state.getState();
export const mediaCounts = account =>
  diaryOf(account)
    .entries.map(({id}) => diaryOf(account).attachments.get(id)?.length)
    .reverse();
export const edit = (account, change) =>
  changeRoll(account, ({proposals}) => ({proposals: change(proposals)}));

export async function choose(files, given?) {
  const account = given ?? (await anAccount());
  account.services.picker.pickMany = async () =>
    files.map(({name, buffer}) => aPick(account, name, buffer));
  await choosePhotos(account);
  return account;
}

export async function add(account) {
  await addRoll(account);
  return account.transfers.import.state.getState().stage;
}

export const leave = ({transfers}) =>
  Promise.all([transfers.photos.reset(), transfers.import.reset()]);
