import {useState} from 'react';

import {causeOf} from '@/domain/failure';
import {freshColor, groupNameError} from '@/domain/groups';
import type {Group} from '@/domain/records/schemas';
import {useBusy} from '@/hooks/common/useBusy';
import {newId} from '@/services/device';
import {haptics} from '@/services/haptics';
import {currentAccount} from '@/store/accountStore';
import {useDiaryStore} from '@/store/diaryStore';

export function useGroupForm(
  existing: Group | undefined,
  onSaved: (id: string) => void,
  suggestedName = '',
) {
  const groups = useDiaryStore(state => state.groups);
  const [name, setName] = useState(existing?.name ?? suggestedName);
  const [color, setColor] = useState(
    () => existing?.color ?? freshColor(groups),
  );
  const [error, setError] = useState<string | null>(null);

  function refuse(message: string) {
    haptics.refuse();
    setError(message);
  }

  const [saving, save] = useBusy(async () => {
    const fault = groupNameError(name, groups, existing);
    if (fault) return refuse(fault);
    const id = existing?.id ?? newId();
    await currentAccount()
      .diary.saveGroup({id, name, color})
      .then(
        () => onSaved(id),
        failure => refuse(`Not saved. ${causeOf(failure)}`),
      );
  });

  function rename(typed: string) {
    setName(typed);
    if (error) setError(groupNameError(typed, groups, existing));
  }

  return {name, rename, color, setColor, error, saving, save};
}
