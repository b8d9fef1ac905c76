import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../constants/layout.constants';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { Card } from '../Card';
import { LocationMap, type LocationMapProps } from '../map/LocationMap';
import { PhotoCarousel } from '../photos/PhotoCarousel';
import type { ViewerPhoto } from '../photos/viewerPhoto';

const MAX_COVER_HEIGHT = 260;
const MAX_COVER_WINDOW_SHARE = 0.36;
const COVER_OVERLAP = SPACING.xl;

interface DetailHeaderProps {
  photos: ViewerPhoto[];
  location: Pick<LocationMapProps, 'subject' | 'radiusMetres'>;
  children: ReactNode;
}

/** A summary card that reaches over a cover of photos or a map. */
export function DetailHeader({ photos, location, children }: DetailHeaderProps): ReactNode {
  const isWide = useIsWideLayout();
  const windowHeight = useWindowDimensions().height;
  const height = Math.min(MAX_COVER_HEIGHT, Math.round(windowHeight * MAX_COVER_WINDOW_SHARE));
  const hasPhotos = photos.length > 0;
  const showsMap = !hasPhotos && !isWide;

  return (
    <>
      {hasPhotos && <PhotoCarousel photos={photos} height={height} />}
      {showsMap && <LocationMap {...location} coveredHeight={COVER_OVERLAP} style={{ height }} />}
      <Card style={[styles.summary, (hasPhotos || showsMap) && styles.overCover]}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { margin: SPACING.lg, marginBottom: SPACING.sm },
  overCover: { marginTop: -COVER_OVERLAP },
});
