/** For what lies on a poster or its blur, in light and dark. The shades keep white readable on a white picture. */
const onArtwork = {
  onArt: '#FFFFFF',
  quietOnArt: 'rgba(255, 255, 255, 0.88)',
  starOnArt: '#FFD166',
  artInk: '#11181C',
  artShade: 'rgba(8, 10, 12, 0.64)',
  artGlass: 'rgba(8, 10, 12, 0.4)',
  artSheen: 'rgba(255, 255, 255, 0.13)',
};

const light = {
  ...onArtwork,
  backdrop: '#E9EEF1',
  panel: '#FFFFFF',
  group: '#F3F6F8',
  /** The chosen segment, lifted off a group. */
  raised: '#FFFFFF',
  line: '#DCE3E7',
  /** The edge of a field, which needs a contrast of 3. */
  outline: '#838D94',
  scrim: 'rgba(17, 24, 28, 0.45)',
  text: '#11181C',
  quiet: '#5C646A',
  tint: '#0A7EA4',
  onTint: '#FFFFFF',
  accent: '#086684',
  accentGround: '#DFF0F6',
  canon: '#17703A',
  canonGround: '#E0F3E6',
  mixed: '#855400',
  mixedGround: '#FBEFD5',
  filler: '#B3261E',
  fillerGround: '#FCE8E6',
  danger: '#B3261E',
  dangerGround: '#FCE8E6',
  /** Brighter fills for bars and other drawings; not for text. */
  canonBar: '#2E9E5B',
  mixedBar: '#C47F00',
  fillerBar: '#E0483C',
};

export type Colors = typeof light;
export type ColorRole = keyof Colors;

const dark: Colors = {
  ...onArtwork,
  backdrop: '#000000',
  panel: '#151718',
  group: '#202426',
  raised: '#394044',
  line: '#30363A',
  outline: '#6F777C',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#ECEDEE',
  quiet: '#9BA1A6',
  tint: '#FFFFFF',
  onTint: '#11181C',
  accent: '#6CCBEA',
  accentGround: '#17333D',
  canon: '#6FD695',
  canonGround: '#183323',
  mixed: '#F2C265',
  mixedGround: '#392D13',
  filler: '#FF9A91',
  fillerGround: '#41201D',
  danger: '#FF9A91',
  dangerGround: '#41201D',
  canonBar: '#6FD695',
  mixedBar: '#F2C265',
  fillerBar: '#FF8077',
};

export const palettes = { light, dark };

/** Each tone is a text colour and the ground that it is readable on. */
export const tones = {
  neutral: { ink: 'quiet', ground: 'group' },
  accent: { ink: 'accent', ground: 'accentGround' },
  canon: { ink: 'canon', ground: 'canonGround' },
  mixed: { ink: 'mixed', ground: 'mixedGround' },
  filler: { ink: 'filler', ground: 'fillerGround' },
  danger: { ink: 'danger', ground: 'dangerGround' },
} as const satisfies Record<string, { ink: ColorRole; ground: ColorRole }>;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 16, lg: 24 } as const;

export const corners = {
  panel: { borderRadius: 32, borderCurve: 'continuous' },
  group: { borderRadius: 16, borderCurve: 'continuous' },
  poster: { borderRadius: 10, borderCurve: 'continuous' },
  pill: { borderRadius: 999 },
} as const;

export const typography = {
  title: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 24 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  note: { fontSize: 12, lineHeight: 16 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

export const TOUCH_SIZE = 44;
export const DOUBLE_TAP_MS = 400;
/** Work that follows from a tap waits this long, until the tap itself has been drawn. */
export const AFTER_TAP_MS = 100;
export const MAX_PANEL_WIDTH = 640;

/** The grounds of drawn posters. White initials are readable on all of them, in light and dark. */
export const posterGrounds = [
  ['#0B6E8F', '#12304F'],
  ['#6B3FA0', '#2A1F57'],
  ['#B23A5B', '#4C1A45'],
  ['#B4501E', '#5B1F2B'],
  ['#1F7A5A', '#123B47'],
  ['#3D55B8', '#1D2257'],
  ['#8A6212', '#4A2A18'],
  ['#9A3592', '#33205F'],
] as const;
export const ON_POSTER = '#FFFFFF';
