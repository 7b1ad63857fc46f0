import {reportFailure} from '@/store/noticeStore';
import {currentSession} from '@/store/sessionStore';

import Breakdown from './Breakdown';

/** Stands in for the whole app, since a failed read must not look like an empty diary. */
export default function DiaryUnreadable() {
  return (
    <Breakdown
      icon="book-alert-outline"
      title="Your diary could not be opened"
      hint="This device's storage did not answer. Nothing has been changed."
      action={{
        label: 'Try again',
        onPress: () =>
          currentSession()
            .reopen()
            .catch(reportFailure('It still cannot be opened.')),
      }}
    />
  );
}
