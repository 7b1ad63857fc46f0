import {Text, View} from 'react-native';

import Photo from '@/components/media/Photo';
import RouteCover from '@/components/trips/RouteCover';
import {PALETTES, SHADOWS} from '@/constants/theme';
import {hasPlace} from '@/domain/entry';
import {
  COVER,
  coverPictureOf,
  coverTitleSize,
  PAPERS,
} from '@/domain/export/book/paper';
import type {BookOrder} from '@/hooks/book/useBook';

const HEIGHT = 280;
const {light, dark} = PALETTES;

type Props = {order: BookOrder; dates: string};

/** The printed cover in small. As a picture, it follows no theme and no text size. */
export default function BookCover({order, dates}: Props) {
  const {title, cover, entries} = order;
  const paper = PAPERS[order.paper];
  const scale = HEIGHT / paper.height;
  const width = paper.width * scale;
  const fontSize = coverTitleSize(title) * width;
  const printed = coverPictureOf(paper, cover);
  const picture = {
    width: printed.width * scale,
    height: printed.height * scale,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Cover: ${title}, ${dates}`}
      className="self-center rounded-r-[4px] border border-white/20"
      style={{
        ...SHADOWS.floating,
        width,
        height: HEIGHT,
        padding: COVER.border * width - 1,
        backgroundColor: light.ink,
      }}
    >
      <View style={{...picture, backgroundColor: light.accent}}>
        {cover ? (
          <Photo large attachment={cover} />
        ) : (
          entries.some(hasPlace) && (
            <RouteCover onPaper entries={entries} {...picture} />
          )
        )}
      </View>
      <View className="flex-1 gap-1 px-[3px] pt-2.5">
        <Text
          allowFontScaling={false}
          className="font-extrabold tracking-tight"
          style={{color: dark.ink, fontSize, lineHeight: fontSize * 1.2}}
        >
          {title}
        </Text>
        <Text
          allowFontScaling={false}
          style={{color: dark.accent, fontSize: 7}}
        >
          {dates}
        </Text>
        <Text
          allowFontScaling={false}
          className="mt-auto font-extrabold"
          style={{color: dark.ink, fontSize: 6}}
        >
          Inkmile.
        </Text>
      </View>
    </View>
  );
}
