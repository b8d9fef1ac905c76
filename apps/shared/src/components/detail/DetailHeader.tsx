import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/layout.constants';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { Card } from '../Card';
import { SkeletonLines } from '../feedback/SkeletonRows';
import { LocationMap, type LocationMapProps } from '../map/LocationMap';
import { PhotoCarousel } from '../photos/PhotoCarousel';
import type { ViewerPhoto } from '../photos/viewerPhoto';
import { Spinner } from '../Spinner';

const MAX_COVER_HEIGHT = 260;
const MAX_COVER_WINDOW_SHARE = 0.36;
/** The pin's label and the credit would fill a lower map, which would then zoom far out. */
const MIN_MAP_HEIGHT = 200;
const COVER_OVERLAP = SPACING.xl;

interface DetailHeaderProps {
  photos: ViewerPhoto[];
  location: Pick<LocationMapProps, 'subject' | 'radiusMetres'>;
  children: ReactNode;
}

function useCoverHeight(): number {
  return Math.min(
    MAX_COVER_HEIGHT,
    Math.round(useWindowDimensions().height * MAX_COVER_WINDOW_SHARE),
  );
}

/** The shape of `DetailHeader`, for a record that is loading. */
export function DetailSkeleton(): ReactNode {
  const { colors } = useTheme();
  const height = useCoverHeight();
  return (
    <>
      <View style={[styles.emptyCover, { height, backgroundColor: colors.surface }]}>
        <Spinner />
      </View>
      <Card style={[styles.summary, styles.overCover]}>
        <SkeletonLines />
        <SkeletonLines />
      </Card>
    </>
  );
}

/** A summary card that reaches over a cover of photos or a map. */
export function DetailHeader({ photos, location, children }: DetailHeaderProps): ReactNode {
  const isWide = useIsWideLayout();
  const height = useCoverHeight();
  const hasPhotos = photos.length > 0;
  const showsMap = !hasPhotos && !isWide;

  return (
    <>
      {hasPhotos && <PhotoCarousel photos={photos} height={height} />}
      {showsMap && (
        <LocationMap
          {...location}
          coveredHeight={COVER_OVERLAP}
          style={{ height, minHeight: MIN_MAP_HEIGHT }}
        />
      )}
      <Card style={[styles.summary, (hasPhotos || showsMap) && styles.overCover]}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { margin: SPACING.lg, marginBottom: SPACING.sm },
  emptyCover: { justifyContent: 'center' },
  overCover: { marginTop: -COVER_OVERLAP },
});
