import {Text} from 'react-native';

export default function SectionLabel({children}: {children: string}) {
  return (
    <Text className="text-caption font-semibold text-soft">{children}</Text>
  );
}
