export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 20 };

export const RADIUS = { field: 12, card: 16, tile: 20, round: 999 };

/** The least height and width of anything that can be tapped. */
export const TARGET = 44;

/** How far text follows the phone's text size. A header or a button has only one line, so it stops sooner. */
export const MOST_TEXT_SCALE = { wrapping: 2, oneLine: 1.4 };

/** Content stops growing at this width, and from `WIDE_SCREEN` on the drawer stays open. */
export const COLUMN = { width: '100%', maxWidth: 760, alignSelf: 'center' };
export const WIDE_SCREEN = 768;

const ON_GRADIENT = { onGradient: '#FFFFFF', onGradientTint: 'rgba(255, 255, 255, 0.18)' };

/** Each tone has a text colour and a tint to stand on. */
export const LIGHT = {
  ...ON_GRADIENT,
  gradient: ['#5163D2', '#764BA2'],
  page: '#F8F9FA',
  card: '#FFFFFF',
  line: '#E5E5EA',
  fieldLine: '#8E8E93',
  text: '#1C1C1E',
  accent: '#007AFF',
  onAction: '#FFFFFF',
  muted: '#636366',
  mutedTint: '#F2F2F7',
  action: '#0056CC',
  actionTint: '#E6F0FF',
  success: '#1B7434',
  successTint: '#E6F5EA',
  warning: '#92400E',
  warningTint: '#FDF1DC',
  danger: '#C4001A',
  dangerTint: '#FDEBED',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.1)',
};

export const DARK = {
  ...ON_GRADIENT,
  gradient: ['#37449B', '#52336F'],
  page: '#111114',
  card: '#1F1F23',
  line: '#35353B',
  fieldLine: '#75757C',
  text: '#F2F2F7',
  accent: '#4DA3FF',
  onAction: '#06172E',
  muted: '#AEAEB5',
  mutedTint: '#2C2C31',
  action: '#7DB8FF',
  actionTint: '#172C47',
  success: '#6FD68D',
  successTint: '#16301E',
  warning: '#F5BE6B',
  warningTint: '#3A2A10',
  danger: '#FF9099',
  dangerTint: '#41191E',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.4)',
};
