import type { CityGuide } from '@nightpin/core';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Credit } from '../../components/Credit';
import { DestinationSummary } from '../../components/detail/DestinationSummary';
import { DetailLayout } from '../../components/detail/DetailLayout';
import { RecordScreen } from '../../components/detail/RecordScreen';
import { ExpandableText } from '../../components/ExpandableText';
import { createDestinationMarker, createMarker, shortenName } from '../../components/map/markers';
import { PinMap } from '../../components/map/PinMap';
import { toViewerPhoto } from '../../components/photos/viewerPhoto';
import { PriceGrid } from '../../components/PriceGrid';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Stars } from '../../components/Stars';
import { TipsBox } from '../../components/TipsBox';
import { useSidePane } from '../../contexts/SidePaneContext';
import type { RootScreenProps } from '../../navigation/navigation.types';
import { useAppSelector } from '../../store/hooks';
import { useGetCityQuery } from '../../store/queries/catalogue.queries';
import { selectCurrency } from '../../store/settings.slice';
import { formatMoney } from '../../utils/format.utils';
import { CityActivity } from './CityActivity';
import { PlaceRanking } from './PlaceRanking';

const CENTRE_RADIUS_METRES = 1000;

function renderPlacesMap(city: CityGuide): ReactElement {
  const markers = [...city.topPlaces, ...city.topRestaurants].map(place =>
    createMarker(place, {
      id: place.id,
      kind: 'price',
      label: shortenName(place.name),
      accessibilityLabel: place.name,
    }),
  );
  return (
    <PinMap
      pinScreen="Place"
      markers={markers.length > 0 ? markers : [createDestinationMarker(city)]}
    />
  );
}

function TypicalPrices({ city }: { city: CityGuide }): ReactNode {
  const { t } = useTranslation();
  if (city.typicalPrices.length === 0) return null;
  const cells = city.typicalPrices.map(({ stars, median, hotelCount }) => ({
    key: String(stars),
    heading: (
      <Row wraps spreads gap="xs">
        <Stars kind="class" value={stars} />
        <AppText variant="caption" color="muted">
          {t('explore.hotelCount', { count: hotelCount })}
        </AppText>
      </Row>
    ),
    price: { comparable: formatMoney(Math.round(median.amount), median.currency), original: null },
  }));
  return (
    <Section title={t('city.typicalPrices')}>
      <PriceGrid cells={cells} />
    </Section>
  );
}

export function CityGuideScreen({ route }: RootScreenProps<'City'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const {
    currentData: city,
    error,
    refetch,
  } = useGetCityQuery({ id, currency: useAppSelector(selectCurrency) });
  useSidePane(useMemo(() => (city ? renderPlacesMap(city) : null), [city]));

  return (
    <RecordScreen targetType="city" record={city} error={error} onRetry={refetch}>
      {city && (
        <DetailLayout
          target={{ targetType: 'city', targetId: id }}
          coverPhotos={city.photos.items.map(photo => toViewerPhoto(photo, t))}
          location={{ subject: city, radiusMetres: CENTRE_RADIUS_METRES }}
          community={city}
          summary={
            <DestinationSummary
              record={city}
              subtitle={`${city.context} · ${t('explore.hotelCount', { count: city.hotelCount })}`}
              actionLabel={t('city.hotelsHere')}
            />
          }
          footer={
            <>
              <CityActivity cityId={id} cityName={city.name} />
              <Credit text={city.credit} />
            </>
          }
        >
          {city.description !== null && <ExpandableText text={city.description} />}
          <TipsBox tips={city.tips} />
          <TypicalPrices city={city} />
          <PlaceRanking title={t('city.topPlaces')} places={city.topPlaces} />
          <PlaceRanking title={t('city.topRestaurants')} places={city.topRestaurants} />
        </DetailLayout>
      )}
    </RecordScreen>
  );
}
