import {
  getDistanceMetres,
  type HotelSummary,
  type Position,
  type RouteStep,
  TRAVEL_MODES,
  type TravelMode,
} from '@nightpin/core';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionRow } from '../../components/ActionRow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { Credit } from '../../components/Credit';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { SPACING } from '../../constants/layout.constants';
import { useSidePane } from '../../contexts/SidePaneContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { isConnectionFailure } from '../../store/callApi';
import { useGetRouteQuery } from '../../store/queries/catalogue.queries';
import { describeFailure } from '../../utils/failure.utils';
import { formatDistance, formatDuration } from '../../utils/format.utils';
import { RouteMap } from './RouteMap';
import { StepRow } from './StepRow';
import { SystemMapsButton } from './SystemMapsButton';
import { useRouteView } from './useRouteView';

/** In a straight line; about half an hour on foot along streets. */
const MAX_DEFAULT_WALK_METRES = 2000;

interface RoutePlanProps {
  hotel: HotelSummary;
  start: Position;
  startName: string;
  onChangeStart: () => void;
}

export function RoutePlan({ hotel, start, startName, onChangeStart }: RoutePlanProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const paddingBottom = useBottomInset();
  const [mode, setMode] = useState<TravelMode>(
    getDistanceMetres(start, hotel) <= MAX_DEFAULT_WALK_METRES ? 'walking' : 'driving',
  );
  const [tappedStep, setTappedStep] = useState<RouteStep | null>(null);
  const query = useGetRouteQuery({
    from: { lat: start.lat, lng: start.lng },
    to: { lat: hotel.lat, lng: hotel.lng },
    mode,
  });
  // After a new fix, the previous route stays until the server answers: the user may have no signal.
  const isUnanswered = query.isFetching || isConnectionFailure(query.error ?? {});
  const route = isUnanswered && query.data?.mode === mode ? query.data : query.currentData;
  const error = route || query.isFetching ? undefined : query.error;
  const selectedStep = route?.steps.find(step => step === tappedStep);

  const view = useRouteView(start, hotel, route, selectedStep);
  const map = useMemo(
    () => <RouteMap start={start} startName={startName} hotel={hotel} view={view} />,
    [hotel, start, startName, view],
  );
  useSidePane(map);

  return (
    <>
      {!isWide && <View style={styles.map}>{map}</View>}
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <View style={styles.strip}>
          <ActionRow
            icon="depart"
            label={t('directions.from', { name: startName })}
            hint={t('directions.changeStart')}
            trailingIcon="forward"
            onPress={onChangeStart}
          />
          <Row wraps spreads>
            <Row wraps role="group" aria-label={t('directions.mode')}>
              {TRAVEL_MODES.map(option => (
                <Chip
                  key={option}
                  icon={option}
                  label={t(`directions.modes.${option}`)}
                  isSelected={option === mode}
                  onPress={() => setMode(option)}
                />
              ))}
            </Row>
            {route && (
              <Column testID="route-summary" style={styles.summary}>
                <AppText variant="title">{formatDuration(route.duration, t)}</AppText>
                <AppText variant="meta" color="muted">
                  {formatDistance(route.distance, t)}
                </AppText>
              </Column>
            )}
            {!route && !error && <Spinner />}
          </Row>
        </View>
        {error && (
          <Column isPadded gap="md">
            <Column gap="xs" role="alert">
              <AppText variant="section">{t('directions.unavailable')}</AppText>
              <AppText color="muted">{describeFailure(error, t)}</AppText>
            </Column>
            <Row wraps spreads>
              <SystemMapsButton variant="primary" destination={hotel} mode={mode} />
              <Button variant="plain" label={t('common.retry')} onPress={query.refetch} />
            </Row>
          </Column>
        )}
        {route?.steps.map((step, index) => (
          <StepRow
            key={index}
            step={step}
            number={index + 1}
            isSelected={step === selectedStep}
            onPress={() => setTappedStep(step === selectedStep ? null : step)}
          />
        ))}
        {route && (
          <Column isPadded gap="lg">
            <SystemMapsButton variant="outlined" destination={hotel} mode={mode} />
            <Credit text={route.credit} />
          </Column>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: '42%' },
  strip: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  summary: { alignItems: 'flex-end', marginLeft: 'auto' },
});
