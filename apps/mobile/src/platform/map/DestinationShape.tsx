import {
  DESTINATION_HEIGHT,
  getMarkerColors,
  getMarkerSize,
  MARKER_LABEL_FONT_SIZE,
  MAX_DESTINATION_WIDTH,
} from '@nightpin/shared/constants/marker.constants';
import { FONT_FAMILIES } from '@nightpin/shared/constants/typography.constants';
import { useTheme } from '@nightpin/shared/contexts/ThemeContext';
import type { MapMarker } from '@nightpin/shared/platform/map.types';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

/** A teardrop under its label. The lower half of the frame is empty, so the tip is its centre. */
export function DestinationShape({ marker }: { marker: MapMarker }): ReactElement {
  const { colors } = useTheme();
  const { fill, border } = getMarkerColors(marker, colors);
  const size = getMarkerSize(marker);
  const tipOverhang = (size.height * (Math.SQRT2 - 1)) / 2;
  const labelColors = { color: colors.text, backgroundColor: colors.card };
  const teardropColors = { backgroundColor: fill, borderColor: border };

  return (
    <View style={styles.frame}>
      {marker.label !== '' && (
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, labelColors]}>
          {marker.label}
        </Text>
      )}
      <View style={[styles.teardrop, size, teardropColors, { marginBottom: tipOverhang }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: MAX_DESTINATION_WIDTH,
    height: DESTINATION_HEIGHT * 2,
    paddingBottom: DESTINATION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
  label: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: MARKER_LABEL_FONT_SIZE,
    lineHeight: 20,
    paddingHorizontal: 6,
    borderRadius: 4,
    overflow: 'hidden',
  },
  teardrop: {
    borderWidth: 2,
    borderRadius: '50%',
    borderBottomRightRadius: 0,
    transform: [{ rotate: '45deg' }],
  },
});
