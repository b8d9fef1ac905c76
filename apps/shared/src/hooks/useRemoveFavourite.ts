import type { HotelSummary } from '@nightpin/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useToast } from '../contexts/ToastContext';
import { selectFavourites } from '../store/favourites/favourites.slice';
import { changeFavourite } from '../store/favourites/favourites.thunks';
import { useAppDispatch } from '../store/hooks';
import type { AppState } from '../store/store.types';

/** Returns a function that removes a favourite and offers to undo that. */
export function useRemoveFavourite(): (hotelId: string, hotel?: HotelSummary) => void {
  const { t } = useTranslation();
  const store = useStore<AppState>();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return (hotelId, hotel) => {
    const entry = selectFavourites(store.getState()).find(
      candidate => candidate.hotelId === hotelId,
    );
    if (entry === undefined) return;
    dispatch(changeFavourite({ ...entry, isSaved: false }));
    showToast({
      message: t('favourites.removed'),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(changeFavourite({ ...entry, isSaved: true }, hotel)),
      },
    });
  };
}
