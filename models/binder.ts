export const BINDER_COLOURS = {
  red: '#C62F35',
  orange: '#C2500F',
  yellow: '#F2C037',
  lime: '#55801A',
  green: '#1F7A47',
  teal: '#0F7C80',
  blue: '#2563C9',
  navy: '#28407A',
  purple: '#7443C4',
  pink: '#BE2F78',
  brown: '#80563A',
  grey: '#5B6779',
} as const;

export const BINDER_ICON_NAMES = [
  'folder',
  'zap',
  'shield',
  'house',
  'heart-pulse',
  'car',
  'wrench',
  'receipt',
  'landmark',
  'graduation-cap',
  'briefcase',
  'file-pen-line',
  'award',
  'smartphone',
  'plane',
  'paw-print',
  'baby',
  'wallet',
] as const;

export type BinderIconName = (typeof BINDER_ICON_NAMES)[number];

export const MAX_BINDER_NAME_LENGTH = 40;
export const MAX_LEAD_DAYS = 90;
export const DEFAULT_LEAD_DAYS = 7;

export interface Binder {
  id: string;
  name: string;
  /** Hex value from `BINDER_COLOURS`. */
  colour: string;
  icon: BinderIconName;
  sortOrder: number;
  parentId: string | null;
  leadDays: number;
  createdAt: string;
}

export type BinderInput = Pick<Binder, 'name' | 'colour' | 'icon' | 'parentId' | 'leadDays'>;

/** Returns the size in points of a spine. `documentCount` includes descendant binders. */
export function getSpineSize(documentCount: number): { width: number; height: number } {
  return { height: 120 + 8 * Math.min(documentCount, 30), width: 24 + 2 * Math.min(documentCount, 40) };
}

/** Returns a palette colour that none of `binders` has, or green if they have all. */
export function getUnusedColour(binders: Pick<Binder, 'colour'>[]): string {
  const candidates = [BINDER_COLOURS.green, BINDER_COLOURS.blue, ...Object.values(BINDER_COLOURS)];
  const isUnused = (colour: string) => binders.every((binder) => binder.colour !== colour);
  return candidates.find(isUnused) ?? BINDER_COLOURS.green;
}

/** Returns the initial values of a new binder. A child binder inherits from its parent. */
export function createBinderInput(binders: Binder[], parentId?: string): BinderInput {
  const parent = binders.find(({ id }) => id === parentId);
  return {
    name: '',
    colour: parent?.colour ?? getUnusedColour(binders),
    icon: 'folder',
    parentId: parent?.id ?? null,
    leadDays: parent?.leadDays ?? DEFAULT_LEAD_DAYS,
  };
}
