import {View} from 'react-native';

import Button from '@/components/common/Button';
import Icon from '@/components/common/Icon';
import SectionLabel from '@/components/common/SectionLabel';
import Tap from '@/components/common/Tap';
import TextField from '@/components/common/TextField';
import {INK_ON_COLOR} from '@/constants/theme';
import {GROUP_COLORS, type Group} from '@/domain/records/schemas';
import {useGroupForm} from '@/hooks/groups/useGroupForm';
import {haptics} from '@/services/haptics';

type Props = {
  /** None for a new group. */
  group?: Group;
  suggestedName?: string;
  onSaved(id: string): void;
};

export default function GroupForm({group, suggestedName, onSaved}: Props) {
  const form = useGroupForm(group, onSaved, suggestedName);
  return (
    <>
      <View className="gap-1.5">
        <SectionLabel>Name</SectionLabel>
        <TextField
          label="Group name"
          placeholder="Travel, Food, Family…"
          autoFocus={!group}
          returnKeyType="done"
          value={form.name}
          error={form.error}
          onChangeText={form.rename}
          onSubmitEditing={form.save}
        />
      </View>
      <View className="gap-1">
        <SectionLabel>Colour</SectionLabel>
        <View
          role="radiogroup"
          aria-label="Colour"
          className="-mx-1 flex-row flex-wrap"
        >
          {Object.entries(GROUP_COLORS).map(([label, color]) => (
            <Tap
              key={color}
              role="radio"
              aria-label={label}
              aria-checked={color === form.color}
              className="basis-1/4 p-1"
              onPress={() => {
                haptics.select();
                form.setColor(color);
              }}
            >
              <View
                className="h-9 items-center justify-center rounded-full"
                style={{backgroundColor: color}}
              >
                {color === form.color && (
                  <Icon name="check-bold" size={20} color={INK_ON_COLOR} />
                )}
              </View>
            </Tap>
          ))}
        </View>
      </View>
      <Button
        label={group ? 'Save' : 'Create group'}
        busy={form.saving}
        onPress={form.save}
      />
    </>
  );
}
