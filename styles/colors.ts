export const LIGHT_COLORS = {
  background: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  text: '#1E293B',
  secondaryText: '#5B6B82',
  border: '#E8EDF3',
  pageBorder: '#D5DDE7',
  controlBorder: '#8794A7',
  accent: '#2A6E3F',
  onAccent: '#FFFFFF',
  accentTint: '#DCFCE7',
  selectedSegment: '#FFFFFF',
  headerStart: '#235F36',
  headerEnd: '#2B7F35',
  warning: '#9A4A06',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  tabBar: 'rgba(255, 255, 255, 0.88)',
  shadow: 'rgba(15, 23, 42, 0.06)',
  strongShadow: 'rgba(15, 23, 42, 0.16)',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  background: '#0F172A',
  card: '#1E293B',
  inset: '#2A374B',
  text: '#F8FAFC',
  secondaryText: '#9FADC2',
  border: '#334155',
  pageBorder: '#334155',
  controlBorder: '#7686A0',
  accent: '#4ADE80',
  onAccent: '#06240F',
  accentTint: '#064E3B',
  selectedSegment: '#064E3B',
  headerStart: '#173F25',
  headerEnd: '#215F27',
  warning: '#FCD34D',
  warningTint: '#45300A',
  danger: '#FCA5A5',
  dangerTint: '#4C1519',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  tabBar: 'rgba(30, 41, 59, 0.92)',
  shadow: 'rgba(0, 0, 0, 0)',
  strongShadow: 'rgba(0, 0, 0, 0.4)',
};

/** Colours of depicted objects and of content on a coloured ground. They are the same in both themes. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  ink: '#1E293B',
  paper: '#FFFDF7',
  paperLine: '#CBD5E1',
  woodLight: '#DDB888',
  woodDark: '#B88B57',
  translucentWhite: 'rgba(255, 255, 255, 0.2)',
  translucentBlack: 'rgba(0, 0, 0, 0.32)',
  scrim: 'rgba(15, 23, 42, 0.78)',
  highlight: '#16A34A',
  highlightTint: 'rgba(74, 222, 128, 0.3)',
};

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

export function getToneColors(colors: Colors, tone: Tone): { foreground: string; background: string } {
  if (tone === 'neutral') return { foreground: colors.secondaryText, background: colors.inset };
  return { foreground: colors[tone], background: colors[`${tone}Tint`] };
}
