import type { HotelSummary } from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectionChanged } from '../store/explore/selection.slice';
import { useAppDispatch } from '../store/hooks';

export function useOpenHotel(): (hotel: HotelSummary) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return useCallback(
    hotel => {
      dispatch(selectionChanged({ lastOpenedHotel: hotel, hoveredHotelId: null }));
      navigation.navigate('Hotel', { id: hotel.id });
    },
    [dispatch, navigation],
  );
}
