import type { CommunityOverview, Position, Target } from '@nightpin/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useAppSelector } from '../store/hooks';
import {
  useGetCityQuery,
  useGetHotelQuery,
  useGetPlaceQuery,
} from '../store/queries/catalogue.queries';
import { selectCurrency } from '../store/settings.slice';
import type { Failure } from '../utils/failure.utils';

interface TargetRecordQuery {
  currentData?: CommunityOverview & Position & { name: string };
  error?: Failure;
  refetch: () => void;
}

/** Loads the hotel, city or place that `target` names. */
export function useTargetRecord({ targetType, targetId }: Target): TargetRecordQuery {
  const request = { id: targetId, currency: useAppSelector(selectCurrency) };
  const queries = [
    useGetHotelQuery(targetType === 'hotel' ? request : skipToken),
    useGetCityQuery(targetType === 'city' ? request : skipToken),
    useGetPlaceQuery(targetType === 'place' ? request : skipToken),
  ];
  // A mistyped web address can hold any `targetType`.
  return (
    queries.find(query => !query.isUninitialized) ?? { error: { code: 'not_found' }, refetch() {} }
  );
}
