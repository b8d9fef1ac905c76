import type { MapViewProps } from '@nightpin/shared/platform/map.types';
import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { MapSize } from './region';
import { SizedMap } from './SizedMap';

/** Fills its parent. The map mounts after the first layout, because its region depends on its size. */
export function MapView({ isStatic, ...props }: MapViewProps): ReactElement {
  const [size, setSize] = useState<MapSize | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View
      testID="map"
      aria-hidden={isStatic}
      style={[StyleSheet.absoluteFill, isStatic && styles.static]}
      onLayout={handleLayout}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ static: { pointerEvents: 'none' } });
