/** This phone's daily notification. Its permission is this phone's alone. */
export type ReminderService = {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, if the system will still ask it. */
  askPermission(): Promise<boolean>;
  /** Every day at HH:mm by the phone's clock, in place of any earlier time. */
  schedule(time: string): Promise<void>;
  /** Also takes away one that has been delivered. */
  cancel(): Promise<void>;
  /** Also hears, once, of a tap that came before anyone listened. */
  onTap(listener: () => void): () => void;
};

/** The same every day, so no diary text ever reaches the lock screen. */
export const REMINDER_WORDS = {
  title: 'On This Day',
  body: 'See what you wrote on this date in earlier years.',
};
