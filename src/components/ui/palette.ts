/** The only source of colours, for Tailwind classes and for SVG. */
export const colors = {
  background: '#0a0a0a',
  card: '#111111',
  muted: '#161616',
  input: '#1f1f1f',
  foreground: '#ffffff',
  secondary: 'rgba(255, 255, 255, 0.65)',
  outline: 'rgba(255, 255, 255, 0.1)',
  rule: 'rgba(255, 255, 255, 0.06)',
  primary: {
    DEFAULT: '#4f46e5',
    light: '#818cf8',
    pale: '#a5b4fc',
    dark: '#312e81',
    darkest: '#1e1b4b',
  },
  destructive: { DEFAULT: '#ef4444', pale: '#fca5a5' },
  success: { DEFAULT: '#10b981', pale: '#6ee7b7' },
  warning: { DEFAULT: '#f59e0b', pale: '#fcd34d' },
  heart: { DEFAULT: '#ec4899', pale: '#f9a8d4' },
} as const;

export const zoneColors = {
  1: '#94a3b8',
  2: '#38bdf8',
  3: '#34d399',
  4: '#facc15',
  5: '#fb923c',
  6: '#f87171',
  7: '#e879f9',
} as const;

/** The colours of text and icons. Each has a contrast of at least 4.5 on its surface. */
export const toneColors = {
  default: colors.foreground,
  secondary: colors.secondary,
  inverse: colors.background,
  accent: colors.primary.light,
  primary: colors.primary.pale,
  destructive: colors.destructive.pale,
  success: colors.success.pale,
  warning: colors.warning.pale,
  heart: colors.heart.pale,
} as const;

export type Tone = keyof typeof toneColors;

/** `hexColor` has six digits; `opacity` is between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
