export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const RADIUS = { control: 10, bubble: 14, card: 16, pill: 999 };
export const SIZES = {
  touchTarget: 44,
  header: 56,
  tabBar: 64,
  sidebar: 216,
  listPane: 400,
  dialog: 440,
  formContent: 720,
  wideBreakpoint: 900,
  wideContent: 1320,
};

export const PALETTES = {
  light: {
    page: '#f3f2f1',
    bar: '#faf9f8',
    card: '#ffffff',
    mutedPanel: '#f7f6f5',
    text: '#201f1e',
    secondaryText: '#605e5c',
    border: 'rgba(32, 31, 30, 0.10)',
    strongBorder: 'rgba(32, 31, 30, 0.16)',
    fieldBorder: '#8a8886',
    primary: '#0f6cbd',
    onPrimary: '#ffffff',
    secondary: '#037478',
    error: '#c50f1f',
    warning: '#8e562e',
    success: '#107c10',
    conversation: '#d7e7f2',
    ownBubble: '#d9fdd3',
    otherBubble: '#ffffff',
    readMark: '#0f6cbd',
  },
  dark: {
    page: '#0f1115',
    bar: '#11151b',
    card: '#171a1f',
    mutedPanel: '#1b1f26',
    text: '#f3f2f1',
    secondaryText: '#c8c6c4',
    border: 'rgba(255, 255, 255, 0.10)',
    strongBorder: 'rgba(255, 255, 255, 0.18)',
    fieldBorder: '#797775',
    primary: '#479ef5',
    onPrimary: '#0f1115',
    secondary: '#00b7c3',
    error: '#ffabab',
    warning: '#ffb900',
    success: '#6ccb5f',
    conversation: '#0e1621',
    ownBubble: '#2b5278',
    otherBubble: '#182533',
    readMark: '#7dd3fc',
  },
};

/** For photos, video and QR codes, which look the same in both themes. */
export const MEDIA_COLORS = { background: '#000000', foreground: '#ffffff', scrim: 'rgba(0, 0, 0, 0.55)' };

export const SHADOWS = {
  card: '0 1px 3px rgba(0, 0, 0, 0.06)',
  raised: '0 0 12px rgba(0, 0, 0, 0.14)',
  overlay: '0 8px 24px rgba(0, 0, 0, 0.18)',
};
