import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {excerpt} from '@/domain/text';
import {useAccount} from '@/hooks/account/useAccount';
import {formats} from '@/services/formats';
import {showEntry} from '@/services/navigation';
import {explainStuck, type StuckRecord} from '@/services/sync/stuck';
import {useSyncStore} from '@/store/syncStore';

const MAX_SHOWN = 20;
const NAME_LENGTH = 60;
const NOUNS = {
  entries: 'Entry',
  groups: 'Group',
  attachments: 'Photo or video',
  versions: 'Earlier version',
};

/** An unreadable record's fields may hold anything. */
function nameOf({collection, data}: StuckRecord) {
  const {title, name, body} = Object(data.entry ?? data);
  const words = [title, name, body].find(
    text => text && typeof text === 'string',
  );
  if (!words) return NOUNS[collection];
  const more = words.length > NAME_LENGTH ? '…' : '';
  return `${NOUNS[collection]}: ${excerpt(words.slice(0, NAME_LENGTH))}${more}`;
}

const canOpen = ({collection, cause, data}: StuckRecord) =>
  collection === 'entries' && cause !== 'unreadable' && !data.deleted;

export default function StuckSection() {
  const {sync} = useAccount();
  const count = useSyncStore(state => state.stuck);
  if (!count) return null;

  const more =
    count > MAX_SHOWN ? `And ${formats.number(count - MAX_SHOWN)} more. ` : '';
  return (
    <Section
      label="Stuck"
      note={`${more}The rest of your diary syncs as usual.`}
    >
      {sync
        .listStuck()
        .slice(0, MAX_SHOWN)
        .map(stuck => (
          <Row
            key={`${stuck.collection}/${stuck.id}`}
            icon="alert-circle-outline"
            label={nameOf(stuck)}
            detail={explainStuck(stuck)}
            onPress={canOpen(stuck) ? () => showEntry(stuck.id) : undefined}
          />
        ))}
    </Section>
  );
}
