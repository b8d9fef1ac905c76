import type { HotelSummary, Photo } from '@nightpin/core';
import { useIsFocused } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Credit } from '../../components/Credit';
import { DetailLayout } from '../../components/detail/DetailLayout';
import { RecordScreen } from '../../components/detail/RecordScreen';
import { LoadState } from '../../components/feedback/LoadState';
import { useSideMap } from '../../components/map/useSideMap';
import { toViewerPhoto, type ViewerPhoto } from '../../components/photos/viewerPhoto';
import { useHotel } from '../../hooks/useHotel';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { RootScreenProps } from '../../navigation/navigation.types';
import { selectListedHotels } from '../../store/explore/explore.selectors';
import { selectionChanged } from '../../store/explore/selection.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { HotelOverview } from './HotelOverview';
import { HotelSummaryCard } from './HotelSummaryCard';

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

/** The catalogue's photos, else travellers' own. */
function listCoverPhotos(
  { name, photoUrls }: HotelSummary,
  communityPhotos: Photo[],
  t: TFunction,
): ViewerPhoto[] {
  if (photoUrls.length === 0) return communityPhotos.map(photo => toViewerPhoto(photo, t));
  return photoUrls.map((mediaPath, index) => ({
    mediaPath,
    description: t('hotel.photo', { position: index + 1, name }),
  }));
}

export function HotelDetailScreen({ route }: RootScreenProps<'Hotel'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const { detail, summary, error, refetch } = useHotel(id);
  const isWide = useIsWideLayout();
  const coverPhotos = summary ? listCoverPhotos(summary, detail?.photos.items ?? [], t) : [];
  const hasPin = useHighlightedPin(id);
  useSideMap(undefined, hasPin ? null : summary);

  return (
    <RecordScreen targetType="hotel" record={summary} error={error} onRetry={refetch}>
      {summary && (
        <DetailLayout
          target={{ targetType: 'hotel', targetId: id }}
          coverPhotos={coverPhotos}
          location={{ subject: summary }}
          summary={<HotelSummaryCard hotel={summary} />}
          community={detail}
          footer={<Credit text={detail?.credit ?? null} />}
        >
          {detail ? (
            <HotelOverview hotel={detail} showsMap={!isWide && coverPhotos.length > 0} />
          ) : (
            <LoadState error={error} onRetry={refetch} />
          )}
        </DetailLayout>
      )}
    </RecordScreen>
  );
}
