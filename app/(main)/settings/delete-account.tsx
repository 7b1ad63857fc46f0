import {Text} from 'react-native';

import AccountBanner from '@/components/account/AccountBanner';
import {DELETION_GUIDANCE} from '@/components/account/accountTexts';
import Explanation from '@/components/account/Explanation';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import PageActions from '@/components/common/PageActions';
import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import TextField from '@/components/common/TextField';
import ExportFirstButton from '@/components/transfer/ExportFirstButton';
import {DELETE_WORD} from '@/domain/account/deletion';
import {useDeleteAccount} from '@/hooks/account/useDeleteAccount';
import {useAccountStore} from '@/store/accountStore';

export default function DeleteAccountRoute() {
  const email = useAccountStore(state => state.account?.email);
  const {typed, setTyped, confirmed, busy, error, start} = useDeleteAccount();
  return (
    <StackScreen title="Delete account">
      <ScrollBody>
        <AccountBanner />
        <Explanation points={DELETION_GUIDANCE} />
        <ExportFirstButton />
        <PageActions>
          <Card className="gap-3 p-4">
            <Text className="text-label text-ink">
              <Text className="font-semibold">This cannot be undone.</Text> Type{' '}
              {DELETE_WORD} to delete the diary of {email}.
            </Text>
            <TextField
              label={`Type ${DELETE_WORD}`}
              value={typed}
              onChangeText={setTyped}
              autoCapitalize="characters"
              autoCorrect={false}
              readOnly={busy}
              error={error}
            />
            <Button
              look="danger"
              label={busy ? 'Deleting…' : 'Delete my account'}
              busy={busy}
              disabled={!confirmed}
              onPress={start}
            />
          </Card>
        </PageActions>
      </ScrollBody>
    </StackScreen>
  );
}
