import { BINDER_COLOURS } from '@/models/binder';
import { FIXED_COLORS } from './colors';

/** Lighter shades, with a contrast of at least 3:1 on the dark card and on a selected day. */
const DARK_THEME_DOT_COLORS: Record<string, string> = {
  [BINDER_COLOURS.red]: '#F47178',
  [BINDER_COLOURS.orange]: '#F5904A',
  [BINDER_COLOURS.lime]: '#9CCB4F',
  [BINDER_COLOURS.green]: '#45BE7C',
  [BINDER_COLOURS.teal]: '#35BFC4',
  [BINDER_COLOURS.blue]: '#57A2FF',
  [BINDER_COLOURS.purple]: '#B28CF5',
  [BINDER_COLOURS.pink]: '#F075B4',
  [BINDER_COLOURS.navy]: '#7C95D6',
  [BINDER_COLOURS.brown]: '#C49572',
  [BINDER_COLOURS.grey]: '#9FADC2',
};

/** Returns the colour of text and icons on `binderColour`. */
export function getBinderForeground(binderColour: string): string {
  return binderColour === BINDER_COLOURS.yellow ? FIXED_COLORS.ink : FIXED_COLORS.white;
}

export function getBinderDotColor(binderColour: string, isDark: boolean): string {
  return isDark ? (DARK_THEME_DOT_COLORS[binderColour] ?? binderColour) : binderColour;
}

/** Multiplies each channel of a `#RRGGBB` colour by `factor`, from 0 to 1. */
export function darkenColor(hexColor: string, factor: number): string {
  const channels = [1, 3, 5].map((index) =>
    Math.round(parseInt(hexColor.slice(index, index + 2), 16) * factor),
  );
  return `rgb(${channels.join(', ')})`;
}
