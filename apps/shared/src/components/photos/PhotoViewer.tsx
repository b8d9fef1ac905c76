import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { RADIUS, SPACING } from '../../constants/layout.constants';
import { THEMES } from '../../constants/theme.constants';
import { ThemeContext } from '../../contexts/ThemeContext';
import { AppText } from '../AppText';
import { FocusScope } from '../FocusScope';
import { IconButton } from '../IconButton';
import { RemoteImage } from '../RemoteImage';
import { Row } from '../Row';
import { PagerArrows } from './PagerArrows';
import type { ViewerPhoto } from './viewerPhoto';

interface PhotoViewerProps {
  photos: ViewerPhoto[];
  initialIndex: number;
  onClose: () => void;
}

/** Full screen on black in either theme, with swipe, pinch and double tap. */
export default function PhotoViewer({
  photos,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const caption = photos[index]?.caption;

  function showPhoto(nextIndex: number): void {
    gallery.current?.setIndex((nextIndex + photos.length) % photos.length);
  }
  const shortcuts = {
    ArrowLeft: () => showPhoto(index - 1),
    ArrowRight: () => showPhoto(index + 1),
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('photo.viewer')}
      onRequestClose={onClose}
    >
      <ThemeContext value={THEMES.dark}>
        <StatusBar barStyle="light-content" />
        <FocusScope shortcuts={shortcuts}>
          <GestureHandlerRootView style={styles.viewer}>
            <Row
              spreads
              style={[styles.header, { top: insets.top, left: insets.left, right: insets.right }]}
            >
              <AppText variant="label" role="status" style={styles.counter}>
                {t('photo.position', { position: index + 1, total: photos.length })}
              </AppText>
              <IconButton
                floats
                icon="close"
                color="text"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
            <Gallery
              ref={gallery}
              data={photos}
              initialIndex={initialIndex}
              keyExtractor={photo => photo.mediaPath}
              onIndexChange={setIndex}
              renderItem={photo => (
                <RemoteImage
                  {...photo}
                  displayWidth={width}
                  contentFit="contain"
                  style={{ width, height }}
                />
              )}
            />
            <View style={[styles.arrows, { left: insets.left, right: insets.right }]}>
              <PagerArrows index={index} count={photos.length} onSelect={showPhoto} />
            </View>
            {caption !== undefined && (
              <View
                style={[
                  styles.caption,
                  {
                    paddingBottom: insets.bottom + SPACING.lg,
                    paddingHorizontal: Math.max(insets.left, insets.right) + SPACING.lg,
                  },
                ]}
              >
                <AppText scaleLimit="bar">{caption}</AppText>
              </View>
            )}
          </GestureHandlerRootView>
        </FocusScope>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: THEMES.dark.colors.page },
  header: { position: 'absolute', zIndex: 1, padding: SPACING.lg },
  arrows: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
  counter: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: THEMES.dark.colors.card,
  },
  caption: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: SPACING.lg,
    // Dark enough for white text over a white photo.
    backgroundColor: 'rgba(0, 0, 0, 0.7)',
  },
});
