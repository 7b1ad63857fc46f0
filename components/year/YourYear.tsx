import {useMemo} from 'react';
import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import type {Atlas} from '@/domain/atlas/atlas';
import {newCitiesIn} from '@/domain/atlas/places';
import {reviewYear} from '@/domain/atlas/year';
import {useToday} from '@/hooks/common/useToday';
import {useAttachments} from '@/hooks/media/useAttachments';
import {useTimeline} from '@/hooks/timeline/useTimeline';
import {showBook, showStory} from '@/services/navigation';

import MonthTiles from './MonthTiles';
import MoodGrid from './MoodGrid';
import YearFigures from './YearFigures';

type Props = {atlas: Atlas; year: string; trips: number};

export default function YourYear({atlas, year, trips}: Props) {
  const timeline = useTimeline();
  const today = useToday();
  const attachments = useAttachments();
  const review = useMemo(
    () => reviewYear(timeline, attachments, year),
    [timeline, attachments, year],
  );
  // A stay over New Year may be all that the year holds.
  if (!review.days.size) return null;

  return (
    <View className="gap-3">
      <Text
        role="heading"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="text-4xl font-extrabold tracking-tighter text-ink"
      >
        Your {year}
        <Text className="text-accent">.</Text>
      </Text>
      <YearFigures
        year={year}
        review={review}
        trips={trips}
        newCities={newCitiesIn(atlas, year).length}
      />
      <MoodGrid year={year} page={atlas.page(year)} days={review.days} />
      <MonthTiles
        months={review.months.filter(
          ({month, entries}) => month < today || entries.length,
        )}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon="book-open-outline"
          label="Read the year"
          className="grow"
          onPress={() => showStory(`year:${year}`)}
        />
        <Button
          look="plain"
          label="Make a book"
          className="grow"
          onPress={() => showBook(`year:${year}`)}
        />
      </View>
    </View>
  );
}
