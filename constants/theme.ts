const light = {
  paper: '#FFFFFF',
  raised: '#FFFFFF',
  field: '#F3F5F6',
  wash: '#E7F0F2',
  rail: '#CFE0E4',
  thumb: '#FFFFFF',
  off: '#8A949E',
  accent: '#17708A',
  ink: '#18202A',
  soft: '#55616E',
  divider: '#E1E6EA',
  action: '#18202A',
  onAction: '#FFFFFF',
  alert: '#BE3229',
};

export type Palette = typeof light;
export type Tone = keyof Palette;
export type Scheme = 'light' | 'dark';

export const PALETTES: Record<Scheme, Palette> = {
  light,
  dark: {
    paper: '#000000',
    raised: '#1D282C',
    field: '#171C1F',
    wash: '#101A1D',
    rail: '#2C4045',
    thumb: '#456068',
    off: '#66747D',
    accent: '#74C3DB',
    ink: '#F4F7F8',
    soft: '#A2B0BA',
    divider: '#2A3338',
    action: '#74C3DB',
    onAction: '#06222B',
    alert: '#FF8A80',
  },
};

/** For maps that the app draws itself. */
export const MAP_COLORS = {
  light: {land: '#F1F2EF', water: '#C5DCE5', town: '#E2E1DA', line: '#B9C0C4'},
  dark: {land: '#0F1416', water: '#0B2029', town: '#20282C', line: '#3A474D'},
};

/** Mood and group colours are the same in both themes, so their ink is too. */
export const INK_ON_COLOR = light.ink;

/** As far as text in a bar, a grid or a display title follows the device's size. */
export const BAR_TEXT_SCALE = 1.4;

export const SHADOWS = {
  card: {boxShadow: '0 1px 4px rgba(0, 0, 0, 0.06)'},
  floating: {boxShadow: '0 2px 10px rgba(0, 0, 0, 0.18)'},
} as const;
