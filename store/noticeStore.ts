import {create} from 'zustand';

import {causeOf} from '@/domain/failure';

export type Notice = {
  message: string;
  alert?: boolean;
  action?: {label: string; onPress(): void};
};

/** A passing message over whichever screen is open. */
export const useNoticeStore = create(() => ({
  notice: null as Notice | null,
  /** Tells a notice from an earlier one with the same words. */
  count: 0,
}));

export const notify = (notice: Notice | null) =>
  useNoticeStore.setState(({count}) => ({notice, count: count + 1}));

/** For `.catch(reportFailure('The group was not saved.'))`. */
export const reportFailure = (what: string) => (error: unknown) =>
  notify({message: `${what} ${causeOf(error)}`, alert: true});
