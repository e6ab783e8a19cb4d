const lightColors = {
  background: '#FFFFFF',
  surface: '#F7F2F1',
  surfaceRaised: '#FFFFFF',
  border: '#EBE3E2',
  text: '#1F1519',
  textSecondary: '#6E6166',
  primary: '#7A1232',
  primaryText: '#7A1232',
  primarySurface: '#FAE9ED',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#FBE3EA',
  onPrimaryRead: '#7FD6FF',
  onPrimarySurface: 'rgba(255, 255, 255, 0.14)',
  accent: '#F6A661',
  onAccent: '#7A1232',
  success: '#0B7550',
  successSurface: '#E3F5EC',
  warning: '#8A5200',
  warningSurface: '#FFF1DA',
  danger: '#C4281B',
  dangerSurface: '#FDEAE7',
  verified: '#1668C7',
  callAccept: '#12915E',
  callHangUp: '#D92D20',
  scrim: 'rgba(21, 16, 18, 0.6)',
  highlight: 'rgba(122, 18, 50, 0.06)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  background: '#151012',
  surface: '#241C1F',
  surfaceRaised: '#2B2225',
  border: '#352A2E',
  text: '#F8F1F2',
  textSecondary: '#AFA1A6',
  primary: '#B02A54',
  primaryText: '#FF9DB6',
  primarySurface: '#3A1A25',
  success: '#5BD6A2',
  successSurface: '#12302A',
  warning: '#F5C06B',
  warningSurface: '#382A12',
  danger: '#FF8F84',
  dangerSurface: '#3D1B18',
  verified: '#6DB2FF',
  scrim: 'rgba(0, 0, 0, 0.64)',
  highlight: 'rgba(255, 255, 255, 0.06)',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };

export const darkTheme: Theme = { isDark: true, colors: darkColors };

export interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, ColorPair> = {
  neutral: { background: 'surface', foreground: 'text' },
  primary: { background: 'primarySurface', foreground: 'primaryText' },
  success: { background: 'successSurface', foreground: 'success' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
};

/** The same in both color schemes. */
export const brandGradient = ['#5A0B24', '#AB2851'] as const;

export const avatarGradients = [
  ['#EE8557', '#C8402A'],
  ['#4BB39E', '#1B7668'],
  ['#56A3E8', '#2260B0'],
  ['#E6729A', '#B02555'],
  ['#8F80E4', '#5443B8'],
  ['#DDA03C', '#A35F0C'],
] as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { input: 14, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  button: 54,
  touchTarget: 44,
  chatRow: 74,
  chatAvatar: 52,
  formMaxWidth: 480,
} as const;

export const shadows = {
  low: '0 1px 3px rgba(31, 21, 25, 0.14)',
  high: '0 8px 24px rgba(31, 21, 25, 0.18)',
} as const;

export const durationsMs = { fast: 150, normal: 200, slow: 250 } as const;

/** Android ignores `fontWeight` on loaded fonts, so each weight is a family. */
export const fontFamilies = {
  medium: 'Quicksand_500Medium',
  semibold: 'Quicksand_600SemiBold',
  bold: 'Quicksand_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 38, lineHeight: 44 },
  title: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  label: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;

/** Font scale limit for text inside a control of fixed size. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
