import type { Position } from '@nightpin/core';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { MapCamera } from '../../platform/map.types';
import { useAppSelector } from '../../store/hooks';
import { selectUserPosition } from '../../store/location.slice';
import { FocusScope } from '../FocusScope';
import { IconButton } from '../IconButton';
import { IconDisc } from '../IconDisc';
import { Touchable } from '../Touchable';
import { createCameraFor } from './camera';
import { FittedMap } from './FittedMap';
import { createDestinationMarker, createUserMarker } from './markers';

const STREET_RADIUS_METRES = 200;

export interface LocationMapProps {
  subject: Position & { name: string };
  radiusMetres?: number;
  style: StyleProp<ViewStyle>;
  /** The height at the bottom that something else covers. */
  coveredHeight?: number;
}

/** A picture of the area around `subject`, which opens as a full-screen map. */
export function LocationMap({
  subject: { name, lat, lng },
  radiusMetres = STREET_RADIUS_METRES,
  style,
  coveredHeight = 0,
}: LocationMapProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const userPosition = useAppSelector(selectUserPosition);
  // A new copy of `camera` each time, so that the full-screen map always opens on `subject`.
  const [enlargedCamera, setEnlargedCamera] = useState<MapCamera | null>(null);
  const closeMap = (): void => setEnlargedCamera(null);

  const camera = useMemo(() => {
    const { bbox, insets } = createCameraFor([{ lat, lng }], radiusMetres);
    return { bbox, insets: { ...insets, bottom: insets.bottom + coveredHeight } };
  }, [coveredHeight, lat, lng, radiusMetres]);
  const markers = useMemo(
    () => [
      createDestinationMarker({ name, lat, lng }),
      ...(userPosition ? [createUserMarker(userPosition, t)] : []),
    ],
    [lat, lng, name, t, userPosition],
  );
  const mapProps = { accessibilityLabel: t('map.around', { name }), markers };

  return (
    <View style={[styles.frame, style]}>
      <FittedMap {...mapProps} camera={camera} isStatic />
      <Touchable
        aria-label={t('map.enlarge')}
        onPress={() => setEnlargedCamera({ ...camera })}
        style={styles.overlay}
      >
        <IconDisc icon="zoomIn" />
      </Touchable>
      {enlargedCamera && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={t('map.around', { name })}
          onRequestClose={closeMap}
        >
          <FocusScope>
            <View style={[styles.frame, styles.fullScreen]}>
              <View style={[styles.close, { top: safeArea.top, right: safeArea.right }]}>
                <IconButton
                  floats
                  icon="close"
                  color="text"
                  label={t('common.close')}
                  onPress={closeMap}
                />
              </View>
              <FittedMap {...mapProps} camera={enlargedCamera} />
            </View>
          </FocusScope>
        </Modal>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
  overlay: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-start', padding: SPACING.sm },
  fullScreen: { flex: 1 },
  close: { position: 'absolute', zIndex: 1, padding: SPACING.lg },
}));
