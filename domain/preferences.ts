import * as v from 'valibot';

const THEME_PREFS = ['light', 'dark', 'system'] as const;

export const PreferencesSchema = v.object({
  themePref: v.picklist(THEME_PREFS),
  reminderEnabled: v.boolean(),
  /** HH:mm */
  reminderTime: v.pipe(v.string(), v.isoTime()),
});

export type Preferences = v.InferOutput<typeof PreferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  themePref: 'system',
  reminderEnabled: false,
  reminderTime: '09:00',
};
