import type { HotelDetail, HotelSummary, Photo } from '@nightpin/core';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Credit } from '../../components/Credit';
import { DetailLayout } from '../../components/detail/DetailLayout';
import { LoadState, type LoadStateProps } from '../../components/feedback/LoadState';
import { toViewerPhoto, type ViewerPhoto } from '../../components/photos/viewerPhoto';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { HotelOverview } from './HotelOverview';
import { HotelSummaryCard } from './HotelSummaryCard';

interface HotelContentProps extends LoadStateProps {
  summary: HotelSummary;
  /** Undefined until the record has loaded. */
  detail: HotelDetail | undefined;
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

// Memoised, because the screen's two queries render it twice more before its first frame.
export const HotelContent = memo(function HotelContent({
  summary,
  detail,
  ...loadState
}: HotelContentProps) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const coverPhotos = listCoverPhotos(summary, detail?.photos.items ?? [], t);
  return (
    <DetailLayout
      target={{ targetType: 'hotel', targetId: summary.id }}
      coverPhotos={coverPhotos}
      location={{ subject: summary }}
      summary={<HotelSummaryCard hotel={summary} />}
      community={detail}
      footer={<Credit text={detail?.credit ?? null} />}
    >
      {detail ? (
        <HotelOverview hotel={detail} showsMap={!isWide && coverPhotos.length > 0} />
      ) : (
        <LoadState {...loadState} />
      )}
    </DetailLayout>
  );
});
