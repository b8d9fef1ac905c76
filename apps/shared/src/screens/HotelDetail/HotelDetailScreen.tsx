import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { RecordScreen } from '../../components/detail/RecordScreen';
import { useSideMap } from '../../components/map/useSideMap';
import { useHotel } from '../../hooks/useHotel';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { RootScreenProps } from '../../navigation/navigation.types';
import { selectListedHotels } from '../../store/explore/explore.selectors';
import { selectionChanged } from '../../store/explore/selection.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { HotelContent } from './HotelContent';

/** In the wide layout, highlights the hotel's pin on the results map. Returns whether it has one. */
function useHighlightedPin(hotelId: string): boolean {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isWide = useIsWideLayout();
  useEffect(() => {
    if (!isFocused || !isWide) return;
    dispatch(selectionChanged({ detailedHotelId: hotelId, previewedHotelId: null }));
    return () => void dispatch(selectionChanged({ detailedHotelId: null }));
  }, [dispatch, hotelId, isFocused, isWide]);
  return useAppSelector(
    state =>
      state.map.cameraTarget !== null && selectListedHotels(state).some(({ id }) => id === hotelId),
  );
}

export function HotelDetailScreen({ route }: RootScreenProps<'Hotel'>): ReactNode {
  const { id } = route.params;
  const { detail, summary, error, refetch } = useHotel(id);
  const hasPin = useHighlightedPin(id);
  useSideMap(undefined, hasPin ? null : summary);

  return (
    <RecordScreen targetType="hotel" record={summary} error={error} onRetry={refetch}>
      {summary && (
        <HotelContent summary={summary} detail={detail} error={error} onRetry={refetch} />
      )}
    </RecordScreen>
  );
}
