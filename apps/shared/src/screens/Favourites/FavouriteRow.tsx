import { useNavigation } from '@react-navigation/native';
import { lazy, type ReactNode, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { Column } from '../../components/Column';
import { HotelRow } from '../../components/hotel/HotelRow';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useRemoveFavourite } from '../../hooks/useRemoveFavourite';
import { useAppSelector } from '../../store/hooks';

const SwipeToRemove = lazy(() => import('./SwipeToRemove'));

export function FavouriteRow({ hotelId }: { hotelId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removeFavourite = useRemoveFavourite();
  const hotel = useAppSelector(state => state.favouriteHotels[hotelId]);

  if (hotel === undefined) {
    return (
      <Row>
        <Column fills isPadded>
          <ActionRow
            icon="hotel"
            label={t('favourites.notLoaded')}
            hint={t('favourites.notLoadedHint')}
            onPress={() => navigation.navigate('Hotel', { id: hotelId })}
          />
        </Column>
        <IconButton
          icon="heart"
          color="favourite"
          label={t('favourites.remove')}
          onPress={() => removeFavourite(hotelId)}
        />
      </Row>
    );
  }

  // A browser may be unable to download the gesture code; the heart still removes the row.
  const plainRow = <HotelRow hotel={hotel} />;
  return (
    <ErrorBoundary fallback={plainRow}>
      <Suspense fallback={plainRow}>
        <SwipeToRemove hotel={hotel} onRemove={() => removeFavourite(hotelId, hotel)} />
      </Suspense>
    </ErrorBoundary>
  );
}
