import { type MapViewProps, useTheme } from '@nightpin/shared';
import { useReconnectEffect } from '@nightpin/shared/hooks/useReconnectEffect';
import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { createMapController, type MapController } from './mapController';
import 'ol/ol.css';
import './map.css';

/** OpenLayers behind the app's map interface. */
export function MapView(props: MapViewProps): ReactNode {
  const { accessibilityLabel, camera, markers, routeLine, highlightedLine } = props;
  const { t } = useTranslation();
  const { colorScheme, colors } = useTheme();
  const container = useRef<HTMLDivElement>(null);
  const controller = useRef<MapController | null>(null);
  const getCallbacks = useEffectEvent(() => props);
  const getZoomLabels = useEffectEvent(() => ({
    zoomInTipLabel: t('map.zoomIn'),
    zoomOutTipLabel: t('map.zoomOut'),
  }));

  useLayoutEffect(() => {
    if (container.current === null) return;
    const created = createMapController(container.current, getZoomLabels(), () => getCallbacks());
    controller.current = created;
    return () => created.dispose();
  }, []);

  useLayoutEffect(() => controller.current?.setCamera(camera), [camera]);
  useLayoutEffect(() => controller.current?.setMarkers(markers, colors), [markers, colors]);
  useEffect(
    () => void controller.current?.setRoute(routeLine, highlightedLine, colors),
    [routeLine, highlightedLine, colors],
  );
  useEffect(() => void controller.current?.loadBaseMap(colorScheme), [colorScheme]);
  // OpenLayers never requests a failed tile again.
  useReconnectEffect(() => void controller.current?.loadBaseMap(colorScheme));

  const themeVariables = {
    '--card': colors.card,
    '--text': colors.text,
    '--muted': colors.muted,
    '--bottom-inset': `${camera.insets.bottom}px`,
  } as CSSProperties;

  return (
    <div
      ref={container}
      className="map"
      role="application"
      aria-label={accessibilityLabel}
      tabIndex={0}
      inert={props.isStatic}
      style={themeVariables}
    />
  );
}
