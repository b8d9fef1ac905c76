export type ColorScheme = 'light' | 'dark';

/** Low-contrast map colours, so that price pins and the route line stand out. */
export interface Palette {
  water: string;
  land: string;
  park: string;
  wood: string;
  sand: string;
  /** Campuses, industrial estates, airports and squares. */
  site: string;
  building: string;
  minorRoad: string;
  majorRoad: string;
  highway: string;
  roadCasing: string;
  railway: string;
  border: string;
  label: string;
  mutedLabel: string;
  waterLabel: string;
}

export const REGULAR_FONT = 'Inter-Regular';
export const SEMI_BOLD_FONT = 'Inter-SemiBold';

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    water: '#b3d9ec',
    land: '#f1ede6',
    park: '#d3e6c8',
    wood: '#dbe7d0',
    sand: '#f3ebd3',
    site: '#ebe6e0',
    building: '#dad2c5',
    minorRoad: '#ffffff',
    majorRoad: '#ffffff',
    highway: '#fce3a6',
    roadCasing: '#d9d1c3',
    railway: '#b9b4ac',
    border: '#bdb4ad',
    label: '#4a4a50',
    mutedLabel: '#6c6863',
    waterLabel: '#3a6680',
  },
  dark: {
    water: '#101b2a',
    land: '#272a31',
    park: '#253a30',
    wood: '#26342e',
    sand: '#302f2b',
    site: '#2c2f37',
    building: '#373b45',
    minorRoad: '#3d414b',
    majorRoad: '#4c515d',
    highway: '#5c594f',
    roadCasing: '#202328',
    railway: '#555a64',
    border: '#565c68',
    label: '#c9ccd3',
    mutedLabel: '#9da2ac',
    waterLabel: '#7796b8',
  },
};
