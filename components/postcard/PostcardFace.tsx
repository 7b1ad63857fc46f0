import type {ReactNode, Ref} from 'react';
import {Platform, Text, View, type TextProps} from 'react-native';

import MoodBadge from '@/components/entry/MoodBadge';
import {MOOD_LOOKS} from '@/constants/looks';
import {PALETTES, type Tone} from '@/constants/theme';
import type {Postcard} from '@/domain/export/postcard';

const {light} = PALETTES;
const BOOK_FACE = Platform.select({ios: 'Georgia', default: 'serif'});

const Line = ({tone = 'ink', style, ...text}: TextProps & {tone?: Tone}) => (
  <Text
    allowFontScaling={false}
    style={[{color: light[tone]}, style]}
    {...text}
  />
);

type Props = {card: Postcard; picture: ReactNode; ref: Ref<View>};

/** The very view that is sent. As a picture, it follows no theme and no text size. */
export default function PostcardFace({card, picture, ref}: Props) {
  const {place, about, date, mood, title, words} = card;
  return (
    <View
      ref={ref}
      collapsable={false}
      testID="postcard"
      className="p-3"
      style={{backgroundColor: light.paper}}
    >
      {picture}
      <View className="gap-2.5 px-2 pb-1 pt-4">
        <View>
          <Line
            tone="accent"
            className="text-[11px] font-bold uppercase tracking-widest"
          >
            {date}
          </Line>
          {place ? (
            <Line className="text-[24px] font-extrabold leading-[30px] tracking-tight">
              {place}
            </Line>
          ) : null}
          {about ? (
            <Line tone="soft" className="text-caption">
              {about}
            </Line>
          ) : null}
        </View>
        {title || words ? (
          <View className="gap-0.5">
            {title ? (
              <Line className="text-label font-bold">{title}</Line>
            ) : null}
            {words ? (
              <Line
                className="text-[16px] leading-[23px]"
                style={{fontFamily: BOOK_FACE}}
              >
                {words}
              </Line>
            ) : null}
          </View>
        ) : null}
        <View
          className="mt-1 flex-row items-center gap-1.5 border-t pt-2.5"
          style={{borderColor: light.divider}}
        >
          <MoodBadge mood={mood} />
          <Line tone="soft" className="flex-1 text-caption">
            {mood && MOOD_LOOKS[mood].label}
          </Line>
          <Line className="text-caption font-extrabold tracking-tight">
            Inkmile<Line tone="accent">.</Line>
          </Line>
        </View>
      </View>
    </View>
  );
}
