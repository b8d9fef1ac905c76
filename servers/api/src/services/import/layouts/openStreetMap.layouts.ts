import type { Facility } from '@nightpin/core';
import { GEOMETRY_COLUMNS } from '../readers/objectTable';
import { isFilled } from '../values/text';
import { coalesceColumns } from './columnRules';
import type { CombinedColumns, Layout } from './layout.types';

/** Any value but these means that a hotel has the tagged feature. */
const PRESENT = /^(?!no$|none$|unknown$)./;

const FACILITY_TAGS: [key: string, values: RegExp, facility: Facility][] = [
  ['internet_access', /wlan|wifi/, 'wifi'],
  ['wifi', PRESENT, 'wifi'],
  ['breakfast', PRESENT, 'breakfast'],
  ['parking', PRESENT, 'parking'],
  ['swimming_pool', PRESENT, 'pool'],
  ['spa', PRESENT, 'spa'],
  ['fitness_centre', PRESENT, 'gym'],
  ['restaurant', PRESENT, 'restaurant'],
  ['amenity', /^restaurant$/, 'restaurant'],
  ['bar', PRESENT, 'bar'],
  ['amenity', /^(bar|pub)$/, 'bar'],
  ['air_conditioning', PRESENT, 'air-conditioning'],
  ['pets', PRESENT, 'pets'],
  ['dog', /^(yes|leashed)$/, 'pets'],
  ['wheelchair', /^(yes|designated)$/, 'accessible'],
  ['laundry_service', PRESENT, 'laundry'],
  ['kitchen', PRESENT, 'kitchen'],
];

const FACILITIES_RULE: CombinedColumns = {
  columns: FACILITY_TAGS.map(([key]) => key),
  combine: cells =>
    FACILITY_TAGS.flatMap(([, values, facility], index) =>
      values.test(String(cells[index] ?? '')) ? facility : [],
    ),
};

const ADDRESS_PARTS = ['housenumber', 'street', 'postcode', 'city'];

const ADDRESS_RULE: CombinedColumns = {
  columns: ADDRESS_PARTS.flatMap(part => [`addr:${part}`, `contact:${part}`]),
  combine(cells) {
    const [number, street, postcode, city] = ADDRESS_PARTS.map(
      (_, index) => cells.slice(2 * index, 2 * index + 2).find(isFilled) ?? '',
    );
    return street ? [`${number} ${street}`, `${postcode} ${city}`] : null;
  },
};

const COMMON_FIELDS = {
  id: ['@id'],
  name: coalesceColumns('name', 'name:en'),
  lat: [GEOMETRY_COLUMNS.lat],
  lng: [GEOMETRY_COLUMNS.lng],
  city: coalesceColumns('addr:city', 'contact:city'),
  description: coalesceColumns('description:en', 'description'),
};

const COMMON_PROPERTIES = {
  name: 'openstreetmap',
  signature: ['@id', GEOMETRY_COLUMNS.lat],
  credit: '© OpenStreetMap contributors (ODbL)',
};

export const OSM_HOTEL_LAYOUT: Layout = {
  ...COMMON_PROPERTIES,
  selector: { tourism: ['hotel', 'guest_house', 'hostel', 'motel'] },
  fields: {
    ...COMMON_FIELDS,
    stars: ['stars'],
    facilities: FACILITIES_RULE,
    address: ADDRESS_RULE,
    phone: coalesceColumns('phone', 'contact:phone'),
    website: coalesceColumns('website', 'contact:website'),
  },
};

export const OSM_PLACE_LAYOUT: Layout = {
  ...COMMON_PROPERTIES,
  selector: {
    tourism: ['attraction', 'museum', 'viewpoint', 'gallery', 'zoo', 'aquarium', 'theme_park'],
    historic: ['castle', 'monument', 'ruins', 'fort'],
    amenity: ['restaurant'],
  },
  fields: {
    ...COMMON_FIELDS,
    kind: {
      columns: ['amenity'],
      combine: ([amenity]) => (amenity === 'restaurant' ? amenity : null),
    },
  },
  defaults: { kind: 'sight' },
};
