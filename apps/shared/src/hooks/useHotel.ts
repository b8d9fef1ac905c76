import type { HotelDetail, HotelSummary } from '@nightpin/core';
import { useAppSelector } from '../store/hooks';
import { useGetCachedHotelQuery, useGetHotelQuery } from '../store/queries/catalogue.queries';
import { selectCurrency } from '../store/settings.slice';
import type { Failure } from '../utils/failure.utils';

interface HotelState {
  /** From the server, or from the device until the server answers. */
  detail: HotelDetail | undefined;
  /** Available at once for a hotel that was opened from a row or is a favourite. */
  summary: HotelSummary | undefined;
  error: Failure | undefined;
  refetch: () => void;
}

export function useHotel(id: string): HotelState {
  const currency = useAppSelector(selectCurrency);
  const { currentData, error, isFetching, refetch } = useGetHotelQuery({ id, currency });
  const cached = useGetCachedHotelQuery(id).currentData;
  const knownSummary = useAppSelector(({ selection, favouriteHotels }) =>
    selection.lastOpenedHotel?.id === id
      ? selection.lastOpenedHotel
      : Object.values(favouriteHotels).find(hotel => hotel.id === id),
  );
  const detail = currentData ?? cached ?? undefined;
  return {
    detail,
    summary: detail ?? knownSummary,
    error: isFetching ? undefined : error,
    refetch,
  };
}
