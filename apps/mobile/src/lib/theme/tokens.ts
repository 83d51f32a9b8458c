import palette from './palette.json';

export type Scheme = keyof typeof palette;
export type ThemeChoice = Scheme | 'system';
export type ColorToken = keyof typeof palette.light;

/** Each tone has a solid fill, an `-ink` for text and icons, and a pale `-wash`. */
export const TONES = ['primary', 'danger', 'success', 'warning', 'info'] as const;
export type Tone = (typeof TONES)[number];

/** The values behind the colour classes; tailwind.config.js reads the same file. */
export const colors: Record<Scheme, Record<ColorToken, string>> = palette;
