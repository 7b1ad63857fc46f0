import {useLocalSearchParams} from 'expo-router';

import {parseEntrySet} from '@/domain/entrySet';

/** The set of entries that this screen was opened for, or from. */
export const useLinkedSet = () => parseEntrySet(useLocalSearchParams().of);
