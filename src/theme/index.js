export const colors = {
  brand: '#F2522E',
  accent: '#D63F1C',
  accentText: '#B83212',
  accentTint: '#FFE8E3',
  accentWash: '#FFF4F1',
  rail: '#021526',
  railRaised: '#16293D',
  railBorder: '#33475C',
  railContent: '#B4BEC9',
  background: '#F4F5F7',
  surface: '#FFFFFF',
  border: '#DFE3E8',
  borderStrong: '#C5CCD4',
  text: '#16202B',
  textSecondary: '#5C6673',
  textInverse: '#FFFFFF',
  canvas: '#D9DDE3',
  selection: '#1668DC',
  online: '#22B35E',
  searchHit: '#FFC400',
  black: '#000000',
  backdrop: 'rgba(2, 21, 38, 0.55)',
  transparent: 'transparent',
};

/** Text colour and its tint for badges, banners and toasts. */
export const tones = {
  success: {text: '#17663A', tint: '#E3F5E9'},
  warning: {text: '#8A5200', tint: '#FFF2DC'},
  error: {text: '#B3261E', tint: '#FDE6E4'},
  information: {text: '#1456A8', tint: '#E3EFFD'},
  neutral: {text: '#4A5461', tint: '#EDEFF2'},
  accent: {text: colors.accentText, tint: colors.accentTint},
};

export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
};

export const typography = {
  rail: {fontFamily: fonts.regular, fontSize: 11, lineHeight: 16},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 21},
  label: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 21},
  subheading: {fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24},
  heading: {fontFamily: fonts.semibold, fontSize: 18, lineHeight: 27},
  title: {fontFamily: fonts.semibold, fontSize: 26, lineHeight: 36},
  display: {fontFamily: fonts.semibold, fontSize: 36, lineHeight: 48},
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {badge: 8, field: 10, card: 12, dialog: 16, round: 999};

export const sizes = {
  touchTarget: 44,
  icon: 22,
  iconStroke: 1.8,
  navigationRail: 100,
  toolRail: 80,
  panel: 340,
};

export const shadows = {
  raised: {boxShadow: '0 1px 3px rgba(2, 21, 38, 0.14)'},
  // The ring separates a white bar from a white sheet.
  floating: {
    boxShadow:
      '0 0 0 1px rgba(2, 21, 38, 0.1), 0 4px 16px rgba(2, 21, 38, 0.2)',
  },
};
