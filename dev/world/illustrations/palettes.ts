/** A time of day. */
export interface Lighting {
  sky: readonly [zenith: string, middle: string, horizon: string];
  sun: string;
  /** Everything outdoors is mixed with `ambient` by `ambientAmount`. */
  ambient: string;
  ambientAmount: number;
  /** 0 is on the horizon and 1 at the top of the picture. */
  sunElevation: number;
  areLampsOn: boolean;
  hasStars: boolean;
}

/** The colours of one hotel. */
export interface Decor {
  wall: string;
  /** Saturated: awnings, shutters, upholstery. */
  primary: string;
  /** Contrasts with `primary`: cushions, flowers. */
  secondary: string;
  wood: string;
  exterior: string;
}

const DAY = { areLampsOn: false, hasStars: false };
const EVENING = { areLampsOn: true, hasStars: false };
const NIGHT = { areLampsOn: true, hasStars: true };

// prettier-ignore
export const LIGHTINGS: Lighting[] = [
  { ...DAY, sky: ['#2f8fe6', '#86ccf7', '#e3f5fb'], sun: '#fffdf0', ambient: '#ffffff', ambientAmount: 0, sunElevation: 0.8 },
  { ...DAY, sky: ['#5aa9ea', '#b5dcf5', '#fdf1dc'], sun: '#fffbe6', ambient: '#fff0d0', ambientAmount: 0.04, sunElevation: 0.7 },
  { ...DAY, sky: ['#7db4e3', '#d3e3ea', '#ffe3b8'], sun: '#fff7d9', ambient: '#ffcf94', ambientAmount: 0.08, sunElevation: 0.55 },
  { ...DAY, sky: ['#2fb0c7', '#97dfdb', '#fdf3d4'], sun: '#fffbe0', ambient: '#e6fff6', ambientAmount: 0.03, sunElevation: 0.75 },
  { ...DAY, sky: ['#f09a58', '#fbc780', '#ffefc2'], sun: '#fffae3', ambient: '#e8833a', ambientAmount: 0.13, sunElevation: 0.45 },
  { ...DAY, sky: ['#93a0e2', '#f3bfd0', '#ffe6cf'], sun: '#fff6e8', ambient: '#c98bb0', ambientAmount: 0.11, sunElevation: 0.4 },
  { ...EVENING, sky: ['#6656ab', '#ee7c86', '#ffcb8a'], sun: '#fff0bf', ambient: '#7a3468', ambientAmount: 0.23, sunElevation: 0.25 },
  { ...EVENING, sky: ['#e2616f', '#f99a6b', '#ffdf9e'], sun: '#fff5cf', ambient: '#96384a', ambientAmount: 0.2, sunElevation: 0.2 },
  { ...NIGHT, sky: ['#222f70', '#6a5aa8', '#f7a68c'], sun: '#fff3dc', ambient: '#2c2a6b', ambientAmount: 0.35, sunElevation: 0.75 },
  { ...NIGHT, sky: ['#0e1f4a', '#1d4480', '#4f86b8'], sun: '#f6f3df', ambient: '#122659', ambientAmount: 0.44, sunElevation: 0.78 },
];

// prettier-ignore
export const DECORS: Decor[] = [
  { wall: '#f3e6d6', primary: '#c8553d', secondary: '#f0b24a', wood: '#b9824f', exterior: '#f6e3c5' },
  { wall: '#dfe9df', primary: '#2f6f5e', secondary: '#e8a45c', wood: '#c69a68', exterior: '#f4efe3' },
  { wall: '#28476b', primary: '#e0a63c', secondary: '#e9d9c3', wood: '#96633f', exterior: '#e9dcc8' },
  { wall: '#f6dcd3', primary: '#1f7a80', secondary: '#ef8a6f', wood: '#c99466', exterior: '#f5bfae' },
  { wall: '#eef3f5', primary: '#2668b4', secondary: '#f3c457', wood: '#d4b088', exterior: '#fbfaf5' },
  { wall: '#265a50', primary: '#e39a86', secondary: '#edc76a', wood: '#8a5a3a', exterior: '#cfe0d0' },
  { wall: '#f5e7c4', primary: '#3d5a98', secondary: '#d9603f', wood: '#a9713f', exterior: '#f5cf7a' },
  { wall: '#e6dff0', primary: '#69478f', secondary: '#f0a9a0', wood: '#bd9470', exterior: '#eadfe6' },
  { wall: '#d98a66', primary: '#2c5560', secondary: '#f5d9a8', wood: '#84533a', exterior: '#e29a72' },
  { wall: '#ece6dc', primary: '#93304a', secondary: '#dcae62', wood: '#7d5238', exterior: '#efe4d2' },
  { wall: '#cfe6e6', primary: '#ec6f56', secondary: '#2b6f86', wood: '#d0a677', exterior: '#c3dfe3' },
  { wall: '#f1ead9', primary: '#6f8a45', secondary: '#d9824b', wood: '#b07c4c', exterior: '#ecd3a8' },
  { wall: '#4a3550', primary: '#3f9a94', secondary: '#f0bd68', wood: '#9a6a48', exterior: '#c9705a' },
  { wall: '#b9cfe0', primary: '#23395d', secondary: '#ea9a7c', wood: '#c39a70', exterior: '#dfe6ee' },
];

export const FOLIAGE_COLORS = ['#2f8560', '#3f9a62', '#24705a', '#5aa55c'];
