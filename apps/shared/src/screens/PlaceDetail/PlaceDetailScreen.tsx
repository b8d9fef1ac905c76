import type { PlaceDetail } from '@nightpin/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Credit } from '../../components/Credit';
import { DestinationSummary } from '../../components/detail/DestinationSummary';
import { DetailLayout } from '../../components/detail/DetailLayout';
import { RecordScreen } from '../../components/detail/RecordScreen';
import { Divider } from '../../components/Divider';
import { ExpandableText } from '../../components/ExpandableText';
import { HotelRow } from '../../components/hotel/HotelRow';
import { useSideMap } from '../../components/map/useSideMap';
import { toViewerPhoto } from '../../components/photos/viewerPhoto';
import { Section } from '../../components/Section';
import { SPACING } from '../../constants/layout.constants';
import type { RootScreenProps } from '../../navigation/navigation.types';
import { useAppSelector } from '../../store/hooks';
import { useGetPlaceQuery } from '../../store/queries/catalogue.queries';
import { selectCurrency } from '../../store/settings.slice';

function NearbyHotels({ place }: { place: PlaceDetail }): ReactNode {
  const { t } = useTranslation();
  if (place.nearbyHotels.length === 0) return null;
  return (
    <Section title={t('place.nearestHotels')}>
      <View style={styles.fullWidth}>
        {place.nearbyHotels.map(hotel => (
          <Fragment key={hotel.id}>
            <Divider />
            <HotelRow hotel={hotel} origin={place} />
          </Fragment>
        ))}
      </View>
    </Section>
  );
}

export function PlaceDetailScreen({ route }: RootScreenProps<'Place'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const {
    currentData: place,
    error,
    refetch,
  } = useGetPlaceQuery({ id, currency: useAppSelector(selectCurrency) });
  useSideMap(place?.nearbyHotels, place);

  return (
    <RecordScreen targetType="place" record={place} error={error} onRetry={refetch}>
      {place && (
        <DetailLayout
          target={{ targetType: 'place', targetId: id }}
          coverPhotos={place.photos.items.map(photo => toViewerPhoto(photo, t))}
          location={{ subject: place }}
          community={place}
          summary={
            <DestinationSummary
              record={place}
              subtitle={[t(`place.kinds.${place.kind}`), place.cityName]
                .filter(Boolean)
                .join(' · ')}
              actionLabel={t('place.hotelsNearby')}
            />
          }
          footer={
            <>
              <NearbyHotels place={place} />
              <Credit text={place.credit} />
            </>
          }
        >
          {place.description !== null && <ExpandableText text={place.description} />}
        </DetailLayout>
      )}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -SPACING.lg } });
