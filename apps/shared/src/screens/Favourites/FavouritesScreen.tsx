import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useSideMap } from '../../components/map/useSideMap';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { selectFavourites } from '../../store/favourites/favourites.slice';
import { cacheFavouriteDetails, syncFavourites } from '../../store/favourites/favourites.thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ComparePicker, MIN_COMPARED_HOTELS } from '../Compare/ComparePicker';
import { FavouriteRow } from './FavouriteRow';
import { FavouritesEmptyState } from './FavouritesEmptyState';

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const favourites = useAppSelector(selectFavourites);
  const summaries = useAppSelector(state => state.favouriteHotels);
  const hotels = useMemo(
    () => favourites.flatMap(({ hotelId }) => summaries[hotelId] ?? []),
    [favourites, summaries],
  );
  const [isPicking, setIsPicking] = useState(false);
  const canCompare = hotels.length >= MIN_COMPARED_HOTELS;
  useSideMap(hotels);

  function compareHotels(ids: string[]): void {
    setIsPicking(false);
    navigation.navigate('Compare', { ids: ids.join(',') });
  }

  const compareButton = isPicking ? (
    <Button variant="plain" label={t('common.cancel')} onPress={() => setIsPicking(false)} />
  ) : (
    <Button
      variant="plain"
      icon="compare"
      label={t('compare.title')}
      onPress={() => setIsPicking(true)}
    />
  );

  return (
    <Screen title={t('favourites.title')} action={canCompare && compareButton}>
      {isPicking && canCompare ? (
        <ComparePicker hotels={hotels} onCompare={compareHotels} />
      ) : (
        <RowList
          data={favourites}
          keyExtractor={entry => entry.hotelId}
          renderItem={({ item }) => <FavouriteRow key={item.hotelId} hotelId={item.hotelId} />}
          onRefresh={() =>
            Promise.all([dispatch(syncFavourites()), dispatch(cacheFavouriteDetails(0))])
          }
          ListEmptyComponent={FavouritesEmptyState}
        />
      )}
    </Screen>
  );
}
