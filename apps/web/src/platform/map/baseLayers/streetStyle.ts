import { type Flavor, layers, namedFlavor } from '@protomaps/basemaps';
import { type ColorScheme, type Palette, PALETTES, REGULAR_FONT, SEMI_BOLD_FONT } from './palette';

export const STREET_SOURCE_ID = 'streets';

/** Maps the Protomaps flavor's colour names to the palette. The first match applies. */
const PALETTE_RULES: [flavorKey: RegExp, paletteKey: keyof Palette][] = [
  [/^earth$|_halo$/, 'land'],
  [/^water$/, 'water'],
  [/^(park_|zoo)/, 'park'],
  [/^(wood|scrub)_/, 'wood'],
  [/^(sand|beach)$/, 'sand'],
  [/^(hospital|industrial|school|pedestrian|aerodrome|military|pier)$/, 'site'],
  [/^buildings$/, 'building'],
  [/_casing|^runway$/, 'roadCasing'],
  [/^tunnel_/, 'site'],
  [/^(bridges_)?highway$/, 'highway'],
  [/^(bridges_)?(major|link)$/, 'majorRoad'],
  [/^(bridges_)?(minor|other)/, 'minorRoad'],
  [/^railway$/, 'railway'],
  [/^boundaries$/, 'border'],
  [/^ocean_label$/, 'waterLabel'],
  [/^city_label$/, 'label'],
  [/_label/, 'mutedLabel'],
];

/** These need a sprite sheet, and their icons would compete with the price pins. */
const OMITTED_LAYER_IDS = ['pois', 'roads_shields', 'roads_oneway', 'address_label'];

/** Smaller and sparser labels than the stock style's. */
const LAYOUT_OVERRIDES: Record<string, object> = {
  roads_labels_major: { 'text-size': 11 },
  roads_labels_minor: { 'text-size': 11 },
  places_subplace: { 'text-size': 11, 'text-padding': 16 },
  places_locality: {
    'text-size': ['step', ['coalesce', ['get', 'population_rank'], 0], 12, 9, 17],
    'text-padding': 12,
  },
};

function createFlavor(colorScheme: ColorScheme): Flavor {
  const stockFlavor = namedFlavor(colorScheme);
  const colors = Object.keys(stockFlavor).flatMap(flavorKey => {
    const [, paletteKey] = PALETTE_RULES.find(([pattern]) => pattern.test(flavorKey)) ?? [];
    return paletteKey ? [[flavorKey, PALETTES[colorScheme][paletteKey]]] : [];
  });
  return {
    ...stockFlavor,
    ...Object.fromEntries(colors),
    regular: REGULAR_FONT,
    italic: REGULAR_FONT,
    bold: SEMI_BOLD_FONT,
  };
}

function adaptLabelLayer(layer: { id: string; filter?: unknown; layout?: object }): object {
  return {
    ...layer,
    // An unnamed feature would get an empty label, whose infinite box breaks decluttering.
    filter: ['all', layer.filter, ['has', 'name']],
    layout: { ...layer.layout, ...LAYOUT_OVERRIDES[layer.id] },
  };
}

/** A MapLibre style for tiles in the Protomaps schema. */
export function createStreetStyle(colorScheme: ColorScheme): object {
  const styleLayers = layers(STREET_SOURCE_ID, createFlavor(colorScheme), { lang: 'en' });
  return {
    version: 8,
    sources: { [STREET_SOURCE_ID]: { type: 'vector' } },
    layers: styleLayers
      .filter(({ id }) => !OMITTED_LAYER_IDS.includes(id))
      .map(layer => (layer.type === 'symbol' ? adaptLabelLayer(layer) : layer)),
  };
}
