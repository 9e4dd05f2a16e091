const SHARED_COLORS = {
  brand: '#1db3b3',
  accent: '#ffa500',
  onAccent: '#2b1a00',
  gradientStart: '#084f52',
  gradientEnd: '#0b7575',
  onGradient: '#ffffff',
  onGradientMuted: '#dcf7f7',
  gradientHighlight: '#5ed4d4',
  gradientTrack: 'rgba(255, 255, 255, 0.18)',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#f3f7f7',
  surface: '#ffffff',
  border: '#dde6e6',
  text: '#102a2b',
  textMuted: '#546b6c',
  primary: '#0b7575',
  onPrimary: '#ffffff',
  selectedBackground: '#dcf7f7',
  warning: '#8a5200',
  warningContainer: '#fff1d6',
  success: '#17703f',
  successContainer: '#e0f5e8',
  error: '#b3261e',
  errorContainer: '#fde9e7',
  chartPrimary: '#0b7575',
  chartSecondary: '#90e0e0',
  chartNeutral: '#b7c6c6',
  chartAmber: '#b26a00',
  chartBlue: '#2166c4',
  chartMagenta: '#b8327f',
  chartViolet: '#6b46c1',
  chartOlive: '#66760f',
  chartBrown: '#6f4420',
  backdrop: 'rgba(6, 38, 38, 0.5)',
  shadow: 'rgba(16, 42, 43, 0.06)',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0b1717',
  surface: '#142525',
  border: '#264040',
  text: '#e6f2f2',
  textMuted: '#9bb2b2',
  primary: '#5ed4d4',
  onPrimary: '#062626',
  selectedBackground: '#143c3c',
  warning: '#ffc761',
  warningContainer: '#3a2a0a',
  success: '#7ddba3',
  successContainer: '#12321f',
  error: '#ffb4ab',
  errorContainer: '#40160f',
  chartPrimary: '#5ed4d4',
  chartSecondary: '#1f6f6f',
  chartNeutral: '#546b6c',
  chartAmber: '#ffbd59',
  chartBlue: '#82b5ff',
  chartMagenta: '#ff9bd2',
  chartViolet: '#bda4ff',
  chartOlive: '#c3d465',
  chartBrown: '#c2916a',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

/** The color of each procedure group's drawing and bars. */
export const GROUP_COLORS = {
  detachment: {light: '#2166c4', dark: '#82b5ff'},
  complex_detachment: {light: '#6b46c1', dark: '#bda4ff'},
  buckle_alone: {light: '#8a5a2b', dark: '#d6a97a'},
  macula: {light: '#b26a00', dark: '#ffbd59'},
  vitreous: {light: '#c0362c', dark: '#ff9a90'},
  lens: {light: '#17803d', dark: '#6fd694'},
  laser: {light: '#b8327f', dark: '#ff9bd2'},
  injection: {light: '#0b7285', dark: '#66d3e8'},
  other: {light: '#546b6c', dark: '#a9bfbf'},
};

const SERIES_COLORS = ['chartAmber', 'chartBlue', 'chartMagenta', 'chartViolet', 'chartOlive', 'chartBrown'];

/** Returns the color name of a chart's comparison line at `index`. */
export const getSeriesColor = (index) => SERIES_COLORS[index % SERIES_COLORS.length];

/** The foreground and background color names of each status tone. */
export const TONES = {
  brand: {foreground: 'primary', background: 'selectedBackground'},
  success: {foreground: 'success', background: 'successContainer'},
  warning: {foreground: 'warning', background: 'warningContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
  neutral: {foreground: 'textMuted', background: 'background'},
};

/** Each weight is its own family, named by its PostScript name. Styles must not set fontWeight. */
export const FONTS = {regular: 'Inter-Regular', medium: 'Inter-Medium', semibold: 'Inter-SemiBold', bold: 'Inter-Bold'};

export const TYPOGRAPHY = {
  display: {fontFamily: FONTS.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1},
  title: {fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5},
  subtitle: {fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2},
  heading: {fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  small: {fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16},
};

export const SPACING = {none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const RADII = {field: 12, tile: 16, card: 20, pill: 999};

export const MIN_TOUCH_SIZE = 44;

export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const WIDE_LAYOUT_MIN_HEIGHT = 500;

export const CONTENT_WIDTHS = {form: 640, full: 1200};
