import { getDistanceMetres, type HotelSummary } from '@nightpin/core';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { HotelRow } from '../../../components/hotel/HotelRow';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { SPACING } from '../../../constants/layout.constants';
import { useTextScale } from '../../../hooks/useTextScale';
import { selectListedHotels } from '../../../store/explore/explore.selectors';
import { selectionChanged } from '../../../store/explore/selection.slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { AppState } from '../../../store/store.types';
import { PreviewCard, type PreviewProps } from './PreviewCard';

/** Pins closer than this cannot be told apart at any zoom. */
const SAME_POSITION_METRES = 5;
const MAX_TEXT_SCALE_WITH_PHOTO = 1.25;

let loadedSheet: typeof PreviewCard | undefined;

/** The animation libraries are large, so they load after the first pins. */
function loadSheet(): void {
  import('./PreviewSheet')
    .then(({ PreviewSheet }) => (loadedSheet = PreviewSheet))
    .catch(() => {
      // The connection was lost. Previews stay cards.
    });
}

/** A preview that opens before the sheet has loaded is a card until it closes. */
function PreviewFrame(props: PreviewProps): ReactNode {
  const [Frame] = useState(() => loadedSheet ?? PreviewCard);
  return <Frame {...props} />;
}

export function selectPreviewedHotel(state: AppState): HotelSummary | undefined {
  const { previewedHotelId } = state.selection;
  return previewedHotelId === null
    ? undefined
    : selectListedHotels(state).find(({ id }) => id === previewedHotelId);
}

/** Steps through the hotels that share the previewed hotel's position. */
function SamePositionPager({ hotel }: { hotel: HotelSummary }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hotels = useAppSelector(selectListedHotels).filter(
    other => getDistanceMetres(hotel, other) <= SAME_POSITION_METRES,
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
        {t('explore.samePosition', { position: index + 1, total: hotels.length })}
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
  const hasResult = useAppSelector(state => state.results.result !== null);
  const hasLargeText = useTextScale() > MAX_TEXT_SCALE_WITH_PHOTO;

  useEffect(() => {
    if (hasResult) loadSheet();
  }, [hasResult]);

  if (hotel === undefined) return null;
  return (
    <PreviewFrame
      bottomInset={bottomInset + SPACING.md}
      onClose={() => dispatch(selectionChanged({ previewedHotelId: null }))}
    >
      <HotelRow hotel={hotel} isCompact={hasLargeText} />
      <SamePositionPager hotel={hotel} />
    </PreviewFrame>
  );
}
