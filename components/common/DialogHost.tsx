import {Text} from 'react-native';

import {useDialogStore} from '@/store/dialogStore';

import Button from './Button';
import Sheet from './Sheet';

export default function DialogHost() {
  const dialog = useDialogStore(state => state.open);
  if (!dialog) return null;
  return (
    <Sheet title={dialog.title} onClose={() => dialog.settle(null)}>
      {dialog.message && (
        <Text className="pb-1 text-label text-soft">{dialog.message}</Text>
      )}
      {dialog.choices.map(({answer, label, look}) => (
        <Button
          key={answer}
          label={label}
          look={look}
          onPress={() => dialog.settle(answer)}
        />
      ))}
    </Sheet>
  );
}
