import type {Device, Engines} from './device';
import type {Ledger} from './ledger';
import type {PhotoLedger} from './photoLedger';
import type {SecretLedger} from './secretLedger';
import type {World} from './world';

export type Scene = Engines & {
  world: World;
  ledger: Ledger;
  photos: PhotoLedger;
  secrets: SecretLedger;
  device: Device;
};

export type Act = (scene: Scene) => unknown;
