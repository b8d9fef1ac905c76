import {
  type CityGuide,
  createBBoxAround,
  type PlaceDetail,
  type Suggestion,
} from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMapFrame } from '../../hooks/useMapFrame';
import { searchDestination } from '../../store/explore/explore.thunks';
import { useAppDispatch } from '../../store/hooks';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Column';
import { Ratings } from '../hotel/Ratings';
import { NameText } from '../NameText';

interface DestinationSummaryProps {
  record: CityGuide | PlaceDetail;
  subtitle: string;
  actionLabel: string;
}

function toDestination(record: CityGuide | PlaceDetail): Suggestion {
  const { id, name, lat, lng } = record;
  if ('bbox' in record) {
    const { country, context, bbox, wholeArea } = record;
    return { kind: 'city', id, name, lat, lng, country, context, bbox, wholeArea };
  }
  // The server sizes the area around a place, so its own box is only its position.
  return {
    kind: 'place',
    id,
    name,
    lat,
    lng,
    country: null,
    context: record.cityName ?? '',
    bbox: createBBoxAround(record, 0),
    wholeArea: null,
  };
}

/** The summary card of a city or a place, with the button that opens the Map there. */
export function DestinationSummary({
  record,
  subtitle,
  actionLabel,
}: DestinationSummaryProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { aspect } = useMapFrame();

  function showHotels(): void {
    void dispatch(searchDestination(toDestination(record), aspect));
    navigation.navigate(
      'Tabs',
      { screen: 'Explore', params: { screen: 'Map', pop: true } },
      { pop: true },
    );
  }

  return (
    <>
      <Column gap="xs">
        <NameText variant="title" headingLevel={2}>
          {record.name}
        </NameText>
        <AppText variant="meta" color="muted">
          {subtitle}
        </AppText>
        <Ratings rated={record} />
      </Column>
      <Button icon="hotel" label={actionLabel} onPress={showHotels} />
    </>
  );
}
