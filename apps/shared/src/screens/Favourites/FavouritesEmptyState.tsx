import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadState } from '../../components/feedback/LoadState';
import { selectIsOffline } from '../../store/connectivity.slice';
import { syncFavourites } from '../../store/favourites/favourites.thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session/session.slice';

export function FavouritesEmptyState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const isOffline = useAppSelector(selectIsOffline);
  const { hasLoaded, error } = useAppSelector(state => state.favouritesLoad);

  // The account may have favourites that this device has not received yet.
  if (isSignedIn && !hasLoaded && !isOffline) {
    return <LoadState error={error} onRetry={() => dispatch(syncFavourites())} />;
  }
  return (
    <EmptyState icon="heartOutline" title={t('favourites.empty')}>
      <Button
        variant="outlined"
        icon="map"
        label={t('favourites.explore')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Explore' })}
      />
    </EmptyState>
  );
}
