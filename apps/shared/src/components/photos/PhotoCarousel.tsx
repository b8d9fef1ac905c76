import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useScreenWidth } from '../../hooks/useScreenWidth';
import { AppText } from '../AppText';
import { RemoteImage } from '../RemoteImage';
import { Touchable } from '../Touchable';
import { PagerArrows } from './PagerArrows';
import { usePhotoViewer } from './usePhotoViewer';
import type { ViewerPhoto } from './viewerPhoto';

export function PhotoCarousel({
  photos,
  height,
}: {
  photos: ViewerPhoto[];
  height: number;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(useScreenWidth());
  const [shownIndex, setShownIndex] = useState(0);
  const [viewer, openViewer] = usePhotoViewer(photos);

  return (
    // A covered screen measures 0 in a browser.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          if (layoutMeasurement.width > 0) setShownIndex(Math.round(contentOffset.x / width));
        }}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={index}
            aria-label={photo.description}
            onPress={() => openViewer(index)}
            style={[styles.page, { width, height }]}
          >
            {index <= shownIndex + 1 && (
              <RemoteImage
                mediaPath={photo.mediaPath}
                isPrivate={photo.isPrivate}
                displayWidth={width}
                placeholderIcon="library"
                style={styles.photo}
              />
            )}
          </Touchable>
        ))}
      </ScrollView>
      {isWide && (
        <PagerArrows
          index={shownIndex}
          count={photos.length}
          onSelect={index => pager.current?.scrollTo({ x: index * width, animated: false })}
        />
      )}
      {photos.length > 1 && (
        <View style={styles.counter}>
          <AppText variant="tag" scaleLimit="bar">
            {t('photo.position', { position: shownIndex + 1, total: photos.length })}
          </AppText>
        </View>
      )}
      {viewer}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { backgroundColor: colors.surface },
  photo: { flex: 1 },
  counter: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
