export type Tone = 'neutral' | 'info' | 'highlight' | 'warning' | 'success' | 'error';

export type ForegroundColor = 'textPrimary' | 'textSecondary' | 'primary' | 'onPrimary' | Tone;

export interface Theme {
  isDark: boolean;
  colors: Record<
    'background' | 'card' | 'divider' | 'inputBorder' | 'backdrop' | 'switchThumb' | ForegroundColor,
    string
  >;
  /** The tinted background that goes with each tone's text colour. */
  fills: Record<Tone, string>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#FFFFFF',
    card: '#F4F6FA',
    divider: '#DFE4EE',
    inputBorder: '#858EA3',
    backdrop: '#00000080',
    switchThumb: '#FFFFFF',
    textPrimary: '#14171F',
    textSecondary: '#5A6378',
    primary: '#2B55D4',
    onPrimary: '#FFFFFF',
    neutral: '#3F475A',
    info: '#2346B3',
    highlight: '#5B34B8',
    warning: '#854A08',
    success: '#0B6B47',
    error: '#A8231F',
  },
  fills: {
    neutral: '#EDF0F5',
    info: '#E8EEFF',
    highlight: '#EFE9FF',
    warning: '#FFF1D0',
    success: '#DFF6EA',
    error: '#FDE7E5',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#0D1017',
    card: '#161A23',
    divider: '#2A3140',
    inputBorder: '#687289',
    backdrop: '#000000B3',
    switchThumb: '#FFFFFF',
    textPrimary: '#F1F3F8',
    textSecondary: '#9BA4B8',
    primary: '#86A5FF',
    onPrimary: '#0C1020',
    neutral: '#C9CFDC',
    info: '#AFC3FF',
    highlight: '#CBB8FF',
    warning: '#F8CE73',
    success: '#7BE0B0',
    error: '#FFAAA3',
  },
  fills: {
    neutral: '#232936',
    info: '#1B2750',
    highlight: '#2C2052',
    warning: '#3A2A0B',
    success: '#0F3226',
    error: '#431917',
  },
};

/** The snackbar is dark in both themes. */
export const snackbarColors = {
  background: darkTheme.colors.divider,
  text: darkTheme.colors.textPrimary,
  action: darkTheme.colors.info,
};
