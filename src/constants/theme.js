// Every colour and size in the app. A hue has a `solid` for icons and text on cards, a pale `tint`
// to put behind it, and a `fill` with its `onFill` for buttons.

const dayHue = (solid, tint) => ({ solid, tint, fill: solid, onFill: '#FFFFFF' });
const nightHue = (solid, tint, fill) => ({ solid, tint, fill, onFill: '#F1F2F8' });

export const PALETTES = {
  light: {
    gradient: ['#FFB6C1', '#E6E6FA', '#98FB98'],
    card: 'rgba(255, 255, 255, 0.9)',
    surface: '#FFFFFF',
    line: '#DFE3EE',
    outline: '#8490AB',
    ink: '#2E3A59',
    muted: '#5A6885',
    error: '#D10038',
    notice: '#2E3A59',
    onNotice: '#FFFFFF',
    noticeAction: '#B9D8FF',
    scrim: 'rgba(20, 24, 42, 0.5)',
    shadow: '0 1px 4px rgba(46, 58, 89, 0.12)',
    blue: dayHue('#1F68BF', '#E6EFFB'),
    green: dayHue('#3A863D', '#E6F4E6'),
    amber: dayHue('#A26100', '#FCF1DF'),
    coral: dayHue('#C93C43', '#FDEAEB'),
    violet: dayHue('#6650B5', '#EEEAFB'),
  },
  dark: {
    gradient: ['#33202A', '#1B1C2E', '#15281C'],
    card: 'rgba(42, 45, 64, 0.92)',
    surface: '#23263A',
    line: '#3D425C',
    outline: '#7D86A3',
    ink: '#E6E8F2',
    muted: '#AEB6CC',
    error: '#FF9AAE',
    notice: '#454B69',
    onNotice: '#F1F2F8',
    noticeAction: '#B9D8FF',
    scrim: 'rgba(0, 0, 0, 0.6)',
    shadow: '0 1px 4px rgba(0, 0, 0, 0.35)',
    blue: nightHue('#93BEF5', '#293B59', '#28528A'),
    green: nightHue('#93D096', '#2A4235', '#2D5F31'),
    amber: nightHue('#E8B968', '#483C2C', '#70480E'),
    coral: nightHue('#F5A0A4', '#4F3040', '#8A343B'),
    violet: nightHue('#BDB0F2', '#3B3660', '#4C3F87'),
  },
};

export const TYPE = { caption: 12, small: 14, body: 16, lead: 18, title: 20, display: 24 };
export const FACE = { regular: 'Nunito_500Medium', bold: 'Nunito_700Bold', icons: 'CareIcons' };
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { card: 12, group: 20, round: 999 };
export const SIZE = {
  target: 48,
  tile: 52,
  icon: 22,
  badge: 40,
  thumb: 56,
  photo: 220,
  chart: 220,
  roomyScreen: 360,
  column: 640,
};

/** How far the system's text size may grow in bars, which must leave room for the page. */
export const BAR_TEXT_SCALE = 1.2;
