import {ensurePlaceIndex} from '@/functions/placeIndex/ensure';
import {openGazetteer} from '@/functions/src/places/gazetteer';

/** The real place data, ready by the time that a file's tests run. */
export const gazetteer = {} as ReturnType<typeof openGazetteer>;

beforeAll(async () => {
  Object.assign(gazetteer, openGazetteer(await ensurePlaceIndex()));
}, 300_000);
