import { BINDER_COLOURS } from '@/models/binder';

export type SearchColour = keyof typeof BINDER_COLOURS | 'white';

const BINDER_SHADES: Partial<Record<SearchColour, string>> = {
  blue: BINDER_COLOURS.navy,
  green: BINDER_COLOURS.lime,
};

/** Returns the `Binder.colour` values that `colour` describes. */
export function listBinderColours(colour: SearchColour): string[] {
  if (colour === 'white') return [];
  const shade = BINDER_SHADES[colour];
  return shade ? [BINDER_COLOURS[colour], shade] : [BINDER_COLOURS[colour]];
}
