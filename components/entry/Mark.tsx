import {Text} from 'react-native';

/** Words that a search found. */
export default function Mark({children}: {children: string}) {
  return (
    <Text testID="mark" className="bg-wash font-bold text-accent">
      {children}
    </Text>
  );
}
