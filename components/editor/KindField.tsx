import {useState} from 'react';
import {Keyboard, View} from 'react-native';

import RadioRow from '@/components/common/RadioRow';
import Sheet from '@/components/common/Sheet';
import Tag from '@/components/common/Tag';
import Tap from '@/components/common/Tap';
import {KIND_LOOKS} from '@/constants/looks';
import {changeKind} from '@/domain/places/naming';
import {KINDS, type Kind} from '@/domain/records/schemas';
import {useEntryFields} from '@/hooks/editor/useDraft';
import {changeEntry} from '@/store/draftStore';

const DETAILS: Record<Kind, string> = {
  moment: 'Something that happened here',
  stay: 'Where you slept, with its nights',
  walk: 'A route, recorded or drawn',
  city: 'A visit to a whole city',
};

export default function KindField() {
  const {id, kind} = useEntryFields('kind');
  const [open, setOpen] = useState(false);

  function choose(chosen: Kind) {
    changeEntry(id, changeKind(kind, chosen));
    setOpen(false);
  }

  return (
    <>
      <Tap
        aria-label={`Kind of entry: ${KIND_LOOKS[kind].label}`}
        className="max-w-full justify-center py-1"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <Tag opens label={KIND_LOOKS[kind].label} />
      </Tap>
      {open && (
        <Sheet title="Kind of entry" onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label="Kinds">
            {KINDS.map(each => (
              <RadioRow
                key={each}
                {...KIND_LOOKS[each]}
                detail={DETAILS[each]}
                checked={each === kind}
                onPress={() => choose(each)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
