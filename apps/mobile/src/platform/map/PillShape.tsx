import {
  getMarkerColors,
  getMarkerSize,
  MARKER_CAPTION_FONT_SIZE,
  MARKER_LABEL_FONT_SIZE,
} from '@nightpin/shared/constants/marker.constants';
import { FONT_FAMILIES } from '@nightpin/shared/constants/typography.constants';
import { useTheme } from '@nightpin/shared/contexts/ThemeContext';
import type { MapMarker } from '@nightpin/shared/platform/map.types';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

/** Its text does not scale, because the collision layout assumes the size from `getMarkerSize`. */
export function PillShape({ marker }: { marker: MapMarker }): ReactElement {
  const { colors } = useTheme();
  const { fill, border, text } = getMarkerColors(marker, colors);
  const hasText = marker.kind === 'price' || marker.kind === 'cluster';
  const appearance = { backgroundColor: fill, borderColor: border, borderWidth: hasText ? 1 : 2 };

  return (
    <View style={[styles.pill, getMarkerSize(marker), appearance]}>
      {hasText && (
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, { color: text }]}>
          {marker.label}
        </Text>
      )}
      {hasText && marker.caption !== '' && (
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.caption, { color: text }]}>
          {marker.caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { alignItems: 'center', justifyContent: 'center', borderRadius: 20 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: MARKER_LABEL_FONT_SIZE, lineHeight: 16 },
  caption: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: MARKER_CAPTION_FONT_SIZE,
    lineHeight: 12,
  },
});
