import {memo} from 'react';
import {Text} from 'react-native';

import {formats} from '@/services/formats';

const COUNT_FROM = 0.9;

type Props = {length: number; limit: number};

/** Appears near the limit. No field has a maxLength, which would cut pasted words off unseen. */
export default memo(function LengthCounter({length, limit}: Props) {
  if (length < limit * COUNT_FROM) return null;
  return (
    <Text
      className={`text-right text-caption ${length > limit ? 'text-alert' : 'text-soft'}`}
    >
      {formats.number(length)} / {formats.number(limit)}
    </Text>
  );
});
