import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/layout.constants';
import { RemoteImage } from '../RemoteImage';
import { Touchable } from '../Touchable';
import type { ViewerPhoto } from './viewerPhoto';

interface PhotoThumbnailProps {
  photo: ViewerPhoto;
  displayWidth: number;
  onPress: () => void;
}

/** Fills its parent's width. */
export function PhotoThumbnail({ photo, displayWidth, onPress }: PhotoThumbnailProps): ReactNode {
  return (
    <Touchable aria-label={photo.description} onPress={onPress}>
      <RemoteImage
        mediaPath={photo.mediaPath}
        isPrivate={photo.isPrivate}
        displayWidth={displayWidth}
        placeholderIcon="library"
        style={styles.photo}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 3 / 2, borderRadius: RADIUS.card },
});
