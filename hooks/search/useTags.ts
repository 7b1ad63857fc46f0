import {countTags, type TagCount} from '@/domain/search/tagCounts';
import {useSlicedResult} from '@/hooks/common/useSlicedResult';
import {useDiaryStore} from '@/store/diaryStore';

const countDiaryTags = () => countTags(useDiaryStore.getState().entries);

/** The diary's tags when this was first drawn. Undefined while they are counted. */
export const useTags = (): TagCount[] | undefined =>
  useSlicedResult(countDiaryTags);
