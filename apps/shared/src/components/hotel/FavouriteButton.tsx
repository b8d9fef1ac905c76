import type { HotelSummary } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnvironment } from '../../contexts/EnvironmentContext';
import { useRemoveFavourite } from '../../hooks/useRemoveFavourite';
import { selectFavouriteIds } from '../../store/favourites/favourites.slice';
import { changeFavourite } from '../../store/favourites/favourites.thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { IconButton } from '../IconButton';

export function FavouriteButton({ hotel }: { hotel: HotelSummary }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { platform } = useEnvironment();
  const removeFavourite = useRemoveFavourite();
  const isSaved = useAppSelector(state => selectFavouriteIds(state).has(hotel.id));

  function toggleFavourite(): void {
    platform.triggerHapticTap();
    if (isSaved) removeFavourite(hotel.id, hotel);
    else {
      dispatch(
        changeFavourite(
          { hotelId: hotel.id, addedAt: new Date().toISOString(), isSaved: true },
          hotel,
        ),
      );
    }
  }

  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heartOutline'}
      color={isSaved ? 'favourite' : 'muted'}
      label={t(isSaved ? 'favourites.removeHotel' : 'favourites.saveHotel', { name: hotel.name })}
      onPress={toggleFavourite}
    />
  );
}
