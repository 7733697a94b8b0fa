import {
  createTheme,
  rem,
  type CSSVariablesResolver,
  type MantineColorsTuple,
} from '@mantine/core';

/** Every colour of the console. */
export const colors = {
  sidebar: '#020617',
  page: '#0F172A',
  card: '#1E293B',
  border: '#334155',
  text: '#F8FAFC',
  muted: '#94A3B8',
  primary: '#2563EB',
  accent: '#38BDF8',
  success: '#10B981',
  warning: '#F59E0B',
  danger: '#EF4444',
};

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

/** A shade lighter than the fills, to keep a contrast of 4.5 as text on a card. */
export const toneColors: Record<Tone, string> = {
  neutral: '#CBD5E1',
  info: '#7DB7FC',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#FB9191',
};

export const mapColors = {
  land: '#0B0B0D',
  water: '#0A1626',
  street: '#27272A',
  mainRoad: '#3F3F46',
  label: '#8B8B94',
};

/** Neighbours in this list differ most. Amber is left to the vehicles. */
const lineColors = [
  '#38BDF8',
  '#F472B6',
  '#A3E635',
  '#A78BFA',
  '#FB923C',
  '#2DD4BF',
  '#F87171',
  '#FDE68A',
  '#818CF8',
  '#4ADE80',
  '#E879F9',
  '#A5F3FC',
];

/** The colour of the nth line in a list, for its route on the map and its dot in the table. */
export const lineColor = (index: number): string => lineColors[index % lineColors.length];

const scale = (shades: string): MantineColorsTuple =>
  shades.split(' ') as unknown as MantineColorsTuple;

const inputs = { defaultProps: { radius: 'md' } };

export const theme = createTheme({
  fontFamily: 'Cairo, system-ui, sans-serif',
  headings: {
    fontWeight: '700',
    sizes: { h1: { fontSize: rem(26) }, h2: { fontSize: rem(18) }, h3: { fontSize: rem(16) } },
  },
  primaryColor: 'blue',
  primaryShade: 6,
  cursorType: 'pointer',
  respectReducedMotion: true,
  defaultRadius: 'sm',
  radius: { xs: '4px', sm: '8px', md: '12px', lg: '16px', xl: '999px' },
  // Mantine fills with shade 6, so the green, yellow and red fills are dark enough for white text.
  colors: {
    dark: scale(
      `${colors.text} #CBD5E1 ${colors.muted} #8291A7 ${colors.border} #273449 ${colors.card} ${colors.page} #0B1120 ${colors.sidebar}`,
    ),
    gray: scale('#F8FAFC #F1F5F9 #E2E8F0 #CBD5E1 #94A3B8 #64748B #475569 #334155 #1E293B #0F172A'),
    blue: scale(
      `#EFF6FF #DBEAFE #BFDBFE #93C5FD #7DB7FC #3B82F6 ${colors.primary} #1D4ED8 #1E40AF #1E3A8A`,
    ),
    green: scale(
      `#ECFDF5 #D1FAE5 #A7F3D0 #6EE7B7 #34D399 ${colors.success} #047857 #065F46 #064E3B #053F30`,
    ),
    yellow: scale(
      `#FFFBEB #FEF3C7 #FDE68A #FCD34D #FBBF24 ${colors.warning} #B45309 #92400E #78350F #5F2A0C`,
    ),
    red: scale(
      `#FEF2F2 #FEE2E2 #FECACA #FCA5A5 #FB9191 ${colors.danger} #DC2626 #B91C1C #991B1B #7F1D1D`,
    ),
  },
  components: {
    Input: inputs,
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'description', 'error'] },
    },
    Checkbox: { defaultProps: { radius: 'xs' } },
    Card: { defaultProps: { radius: 'lg', padding: 'lg', withBorder: true } },
    Modal: { defaultProps: { radius: 'lg', padding: 'lg', centered: true } },
    Alert: { defaultProps: { radius: 'md' } },
    // Its focus placeholder is an element that a menu may not hold.
    Menu: {
      defaultProps: {
        withInitialFocusPlaceholder: false,
        position: 'bottom-end',
        shadow: 'lg',
        radius: 'md',
      },
    },
    Tooltip: { defaultProps: { events: { hover: true, focus: true, touch: false } } },
  },
});

export const cssVariables: CSSVariablesResolver = () => ({
  variables: Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [`--console-${name}`, value]),
  ),
  light: {},
  dark: { '--mantine-color-error': toneColors.danger },
});
