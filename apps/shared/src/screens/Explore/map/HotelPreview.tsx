import { getDistanceMetres, type HotelSummary } from '@nightpin/core';
import { lazy, type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { HotelRow } from '../../../components/hotel/HotelRow';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { selectListedHotels } from '../../../store/explore/explore.selectors';
import { selectionChanged } from '../../../store/explore/selection.slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { AppState } from '../../../store/store.types';

/** Pins closer than this cannot be told apart at any zoom. */
const SAME_SPOT_METRES = 5;

// The animation libraries are a third of the web app's script, so they load after the first pins.
const PreviewSheet = lazy(() => import('./PreviewSheet'));

function selectPreviewedHotel(state: AppState): HotelSummary | undefined {
  const { previewedHotelId } = state.selection;
  return previewedHotelId === null
    ? undefined
    : selectListedHotels(state).find(({ id }) => id === previewedHotelId);
}

/** Steps through the hotels that share the previewed hotel's position. */
function SameSpotPager({ hotel }: { hotel: HotelSummary }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hotels = useAppSelector(selectListedHotels).filter(
    other => getDistanceMetres(hotel, other) <= SAME_SPOT_METRES,
  );
  if (hotels.length < 2) return null;
  const index = hotels.indexOf(hotel);

  function previewNeighbour(step: number): void {
    dispatch(
      selectionChanged({ previewedHotelId: hotels.at((index + step) % hotels.length)?.id ?? null }),
    );
  }

  return (
    <Row spreads>
      <IconButton
        icon="back"
        label={t('explore.previousHotel')}
        onPress={() => previewNeighbour(-1)}
      />
      <AppText variant="chip" color="muted">
        {t('explore.sameSpot', { position: index + 1, total: hotels.length })}
      </AppText>
      <IconButton
        icon="forward"
        label={t('explore.nextHotel')}
        onPress={() => previewNeighbour(1)}
      />
    </Row>
  );
}

export function HotelPreview({ bottomInset }: { bottomInset: number }): ReactNode {
  const dispatch = useAppDispatch();
  const hotel = useAppSelector(selectPreviewedHotel);
  if (hotel === undefined) return null;
  return (
    <Suspense>
      <PreviewSheet
        bottomInset={bottomInset}
        onClose={() => dispatch(selectionChanged({ previewedHotelId: null }))}
      >
        <HotelRow hotel={hotel} />
        <SameSpotPager hotel={hotel} />
      </PreviewSheet>
    </Suspense>
  );
}
