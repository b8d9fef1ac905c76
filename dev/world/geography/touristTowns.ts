import { splitList } from '../lists';
import type { Town } from '../world.types';

const TOURIST_TOWNS = new Set(
  splitList(`AT/Salzburg, BE/Brugge, CH/Luzern, ES/Granada, ES/Palma, ES/Sevilla, FR/Cannes, FR/Nice,
    GB/Bath, GB/Edinburgh, GB/York, HR/Dubrovnik, HR/Split, IS/Reykjavík, IT/Florence, IT/Sorrento,
    IT/Venice, IT/Verona, KH/Siem Reap, PE/Cusco, PL/Kraków, PT/Porto, TH/Chiang Mai, US/Honolulu,
    US/Las Vegas, US/Miami Beach, US/New Orleans, US/Orlando`),
);

/** True for a town that has far more hotels than its population suggests. */
export function isTouristTown({ country, name }: Town): boolean {
  return TOURIST_TOWNS.has(`${country}/${name}`);
}
