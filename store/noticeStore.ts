import {create} from 'zustand';

import {causeOf} from '@/domain/failure';

type Notice = {
  message: string;
  alert?: boolean;
  action?: {label: string; onPress(): void};
};

/** A passing message over whichever screen is open. */
export const useNoticeStore = create<{notice: Notice | null}>(() => ({
  notice: null,
}));

export const notify = (notice: Notice | null) =>
  useNoticeStore.setState({notice});

/** For `.catch(reportFailure('The group was not saved.'))`. */
export const reportFailure = (what: string) => (error: unknown) =>
  notify({message: `${what} ${causeOf(error)}`, alert: true});
