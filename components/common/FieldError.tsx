import {Text} from 'react-native';

import {useAnnouncement} from '@/hooks/common/useAnnouncement';

export default function FieldError({message}: {message?: string | null}) {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" className="text-caption text-alert">
      {message}
    </Text>
  ) : null;
}
