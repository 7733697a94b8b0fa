import type { TextStyle } from 'react-native';

/** Every colour of the app. */
export const colors = {
  screen: '#09090B',
  card: '#18181B',
  dialog: '#111113',
  border: '#27272A',
  borderStrong: '#3F3F46',
  text: '#F4F4F5',
  secondary: '#A1A1AA',
  hint: '#8B8B94',
  onLight: '#09090B',
  scrim: '#000000B3',
  lines: '#38BDF8',
  chosen: '#082F49',
  requests: '#3B82F6',
  school: '#F59E0B',
  rentals: '#FB923C',
  carShare: '#10B981',
  driver: '#0EA5E9',
  onDriver: '#04131A',
  success: '#10B981',
  warning: '#F59E0B',
  danger: '#EF4444',
  dangerFill: '#2B1114',
  dangerBorder: '#7F1D1D',
  dangerText: '#F87171',
  offlineFill: '#7F1D1D',
  offlineText: '#FEE2E2',
  vehicle: '#F59E0B',
} as const;

export type ColorName = keyof typeof colors;

/** A colour as a faint fill behind its own text or icon. */
export const tint = (color: ColorName): string => `${colors[color]}1A`;

export const mapColors = {
  land: '#0B0B0D',
  water: '#0A1626',
  street: '#27272A',
  mainRoad: '#3F3F46',
  label: '#8B8B94',
};

export const radii = { small: 14, input: 16, list: 18, button: 20, card: 26, sheet: 30, pill: 999 };

export const space = { gutter: 20, card: 16, gap: 12 };

export const sizes = { touch: 44, mapButton: 48, secondaryButton: 54, mainButton: 58, page: 520 };

/** Each weight is a family of its own, since Android does not pick among loaded files by weight. */
export const fonts = {
  body: 'Cairo_500Medium',
  bold: 'Cairo_700Bold',
  heavy: 'Cairo_800ExtraBold',
  black: 'Cairo_900Black',
};

/** Lines are tall, since Arabic letters reach further above and below than Latin ones. */
export const typeScale = {
  title: { fontFamily: fonts.black, fontSize: 32, lineHeight: 44 },
  heading: { fontFamily: fonts.black, fontSize: 28, lineHeight: 40 },
  headline: { fontFamily: fonts.black, fontSize: 22, lineHeight: 32 },
  cardTitle: { fontFamily: fonts.black, fontSize: 18, lineHeight: 27 },
  button: { fontFamily: fonts.black, fontSize: 17, lineHeight: 26 },
  section: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: fonts.body, fontSize: 13, lineHeight: 20 },
  chip: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

/** The fill and hairline that cards, inputs and floating buttons share. */
export const surface = {
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderWidth: 1,
} as const;
