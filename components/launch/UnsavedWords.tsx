import {Text} from 'react-native';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import {isChanged} from '@/domain/draft';
import {currentAccount} from '@/store/accountStore';
import {confirmLoss} from '@/store/dialogStore';
import {useDraftStore} from '@/store/draftStore';

async function askToDiscard(id: string) {
  const discard = await confirmLoss({
    title: 'Discard this draft?',
    message: 'Copy any words that you want to keep first.',
    proceed: 'Discard',
    stay: 'Keep it',
  });
  if (discard) await currentAccount().drafts.drop(id);
}

/** Each draft as plain text, so that one whose editor fails can be copied and let go. */
export default function UnsavedWords() {
  const drafts = useDraftStore(state => state.drafts);
  return Object.values(drafts).map(
    draft =>
      draft &&
      isChanged(draft) && (
        <Card key={draft.entry.id} className="gap-2 p-4">
          <Text className="text-caption font-semibold text-soft">
            Your draft
          </Text>
          <Text selectable className="text-body text-ink">
            {[draft.entry.title, draft.entry.body].filter(Boolean).join('\n')}
          </Text>
          <Button
            look="danger"
            label="Discard draft"
            onPress={() => askToDiscard(draft.entry.id)}
          />
        </Card>
      ),
  );
}
