import { IMAGE_WIDTHS, type ImageWidth, MAX_PHOTO_EDGE_PX } from '@nightpin/core';
import { Image, type ImageContentFit } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { PixelRatio, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { IconName } from '../constants/icon.constants';
import { useEnvironment } from '../contexts/EnvironmentContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useReconnectEffect } from '../hooks/useReconnectEffect';
import { Icon } from './Icon';

// Photos gain nothing visible above twice the point density, and travellers pay for data.
const MAX_PIXEL_RATIO = 2;

/** By media path, the width at which the device last loaded a picture, and so has it cached. */
const loadedWidths = new Map<string, ImageWidth>();

interface RemoteImageProps {
  mediaPath: string | undefined;
  /** The width in points at which it is shown, which selects the size to download. */
  displayWidth: number;
  style: StyleProp<ViewStyle>;
  /** Empty for a decorative image. */
  description?: string;
  /** Shown on a tinted background while there is no picture. */
  placeholderIcon?: IconName;
  contentFit?: ImageContentFit;
  isPrivate?: boolean;
}

/** The URI that failed to load. Reconnecting clears it, so that the image is requested again. */
function useFailedUri(): [string | null, (uri: string) => void] {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  useReconnectEffect(() => setFailedUri(null));
  return [failedUri, setFailedUri];
}

export function RemoteImage({
  mediaPath,
  displayWidth,
  style,
  description = '',
  placeholderIcon,
  contentFit = 'cover',
  isPrivate,
}: RemoteImageProps): ReactNode {
  const styles = useStyles();
  const { api } = useEnvironment();
  const [failedUri, setFailedUri] = useFailedUri();
  const pixelWidth = displayWidth * Math.min(PixelRatio.get(), MAX_PIXEL_RATIO);
  const width = IMAGE_WIDTHS.find(candidate => candidate >= pixelWidth) ?? MAX_PHOTO_EDGE_PX;
  const imageProps = useMemo(() => {
    if (mediaPath === undefined) return null;
    const source = api.getImageSource(mediaPath, width, isPrivate);
    const loadedWidth = loadedWidths.get(mediaPath) ?? width;
    return {
      source,
      recyclingKey: source.uri,
      // The cached size shows at once while this one downloads, and stays if that fails.
      placeholder:
        loadedWidth !== width ? api.getImageSource(mediaPath, loadedWidth, isPrivate) : null,
      onLoad: () => loadedWidths.set(mediaPath, width),
      onError: () => setFailedUri(source.uri),
    };
  }, [api, mediaPath, width, isPrivate, setFailedUri]);
  return (
    <View style={[styles.frame, placeholderIcon && styles.placeholder, style]}>
      {placeholderIcon && (
        <Icon name={placeholderIcon} size={Math.min(48, displayWidth / 3)} color="accent" />
      )}
      {imageProps && (
        <Image
          {...imageProps}
          // A browser would draw its broken-image icon over the placeholder.
          source={imageProps.source.uri === failedUri ? null : imageProps.source}
          accessibilityLabel={description}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: colors.accentTint },
}));
