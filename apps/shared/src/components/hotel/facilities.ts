import { FACILITIES, type Facility } from '@nightpin/core';
import type { TFunction } from 'i18next';
import type { IconName } from '../../constants/icon.constants';

const FACILITY_ICONS: Record<Facility, IconName> = {
  wifi: 'wifi',
  breakfast: 'breakfast',
  parking: 'parking',
  pool: 'pool',
  spa: 'spa',
  gym: 'gym',
  restaurant: 'restaurant',
  bar: 'bar',
  'air-conditioning': 'snowflake',
  'airport-shuttle': 'shuttle',
  pets: 'pets',
  accessible: 'wheelchair',
  'family-rooms': 'family',
  'business-centre': 'briefcase',
  beach: 'beach',
  'room-service': 'bell',
  laundry: 'laundry',
  kitchen: 'kitchen',
};

/** A facility that is not one of `FACILITIES` keeps the catalogue's own words. */
export function describeFacility(name: string, t: TFunction): { label: string; icon: IconName } {
  const facility = FACILITIES.find(candidate => candidate === name);
  return facility
    ? { label: t(`facilities.${facility}`), icon: FACILITY_ICONS[facility] }
    : { label: name, icon: 'check' };
}
