import type { HotelSummary } from '@nightpin/core';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusScope } from '../../components/FocusScope';
import { IconButton } from '../../components/IconButton';
import { IconDisc } from '../../components/IconDisc';
import { createCameraFor } from '../../components/map/camera';
import { createDestinationMarker, createUserMarker } from '../../components/map/markers';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/layout.constants';
import { useEnvironment } from '../../contexts/EnvironmentContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useAppSelector } from '../../store/hooks';
import { selectUserPosition } from '../../store/location.slice';

const RADIUS_METRES = 200;

interface HotelMapProps {
  hotel: HotelSummary;
  style: StyleProp<ViewStyle>;
  /** The height at the bottom that something else covers. */
  coveredHeight?: number;
}

/** A picture of the hotel's surroundings, which opens as a full-screen map. */
export function HotelMap({
  hotel: { name, lat, lng },
  style,
  coveredHeight = 0,
}: HotelMapProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useEnvironment().platform;
  const safeArea = useSafeAreaInsets();
  const userPosition = useAppSelector(selectUserPosition);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const closeMap = (): void => setIsEnlarged(false);

  const camera = useMemo(() => {
    const { bbox, insets } = createCameraFor([{ lat, lng }], RADIUS_METRES);
    return { bbox, insets: { ...insets, bottom: insets.bottom + coveredHeight } };
  }, [coveredHeight, lat, lng]);
  const markers = useMemo(
    () => [
      createDestinationMarker({ name, lat, lng }),
      ...(userPosition ? [createUserMarker(userPosition, t)] : []),
    ],
    [lat, lng, name, t, userPosition],
  );
  const mapProps = { accessibilityLabel: t('hotel.map'), camera, markers };

  return (
    <View style={[styles.frame, style]}>
      <MapView {...mapProps} isStatic />
      <Touchable
        aria-label={t('hotel.enlargeMap')}
        onPress={() => setIsEnlarged(true)}
        style={styles.overlay}
      >
        <IconDisc icon="zoomIn" />
      </Touchable>
      {isEnlarged && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={t('hotel.map')}
          onRequestClose={closeMap}
        >
          <FocusScope>
            <View style={[styles.frame, styles.fullScreen]}>
              <View style={[styles.close, { top: safeArea.top }]}>
                <IconButton
                  floats
                  icon="close"
                  color="text"
                  label={t('common.close')}
                  onPress={closeMap}
                />
              </View>
              <MapView {...mapProps} />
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
  close: { position: 'absolute', right: 0, zIndex: 1, padding: SPACING.lg },
}));
