import {use} from 'react';
import {Text, type TextProps} from 'react-native';

import {useStatusAnnouncement} from '@/hooks/common/useAnnouncement';

import {MaxTextScale} from './Bar';

/** Words that change by themselves, which a screen reader then says. */
export default function StatusText(props: TextProps & {children: string}) {
  useStatusAnnouncement(props.children);
  return (
    <Text role="status" maxFontSizeMultiplier={use(MaxTextScale)} {...props} />
  );
}
