import {useEffect} from 'react';
import {Keyboard, Text} from 'react-native';

import {haptics} from '@/services/haptics';
import {useDialogStore} from '@/store/dialogStore';

import Button from './Button';
import Sheet from './Sheet';

export default function DialogHost() {
  const dialog = useDialogStore(state => state.open);
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;
  return (
    <Sheet topmost title={dialog.title} onClose={() => dialog.settle(null)}>
      {dialog.message && (
        <Text className="pb-1 text-label text-soft">{dialog.message}</Text>
      )}
      {dialog.choices.map(({answer, label, look}) => (
        <Button
          key={answer}
          label={label}
          look={look}
          onPress={() => {
            if (look === 'danger') haptics.drop();
            dialog.settle(answer);
          }}
        />
      ))}
    </Sheet>
  );
}
