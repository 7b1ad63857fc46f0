import {Text} from 'react-native';

export default function FieldError({message}: {message?: string | null}) {
  return message ? (
    <Text role="alert" className="text-caption text-alert">
      {message}
    </Text>
  ) : null;
}
