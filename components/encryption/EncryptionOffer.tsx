import Banner from '@/components/common/Banner';
import type {Offer} from '@/services/encryption/openOffers';
import {
  answerOffer,
  useEncryptionStatus,
  useOffersStore,
} from '@/store/encryptionStore';
import {useSyncStore} from '@/store/syncStore';

import {showEncryption} from './showEncryption';

const MESSAGES: Record<Offer, string> = {
  diary: 'Your diary is growing. Make its backup readable only by you?',
  import: 'Encrypt first, and none of this is ever readable on a server.',
};

/** Shown until it is taken or dismissed, and never again on that occasion. */
export default function EncryptionOffer({occasion}: {occasion: Offer}) {
  const isOff = useEncryptionStatus() === 'off';
  const isNew = useOffersStore(state => !state.answered.includes(occasion));
  const isSyncing = useSyncStore(
    state => state.firstPull === 'done' && !state.halt,
  );
  if (!isOff || !isNew || !isSyncing) return null;

  function accept() {
    void answerOffer(occasion);
    showEncryption();
  }
  return (
    <Banner
      icon="shield-lock-outline"
      message={MESSAGES[occasion]}
      action={{label: 'Encrypt my backup', onPress: accept}}
      onDismiss={() => answerOffer(occasion)}
    />
  );
}
