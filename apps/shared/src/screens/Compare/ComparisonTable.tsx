import type { HotelDetail } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { describeFacility } from '../../components/hotel/facilities';
import { Price } from '../../components/hotel/Price';
import { Ratings } from '../../components/hotel/Ratings';
import { Icon } from '../../components/Icon';
import { RemoteImage } from '../../components/RemoteImage';
import { Stars } from '../../components/Stars';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { RADIUS } from '../../constants/layout.constants';
import { scaleWithText } from '../../constants/typography.constants';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsDealCurrent } from '../../hooks/useIsDealCurrent';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useOpenHotel } from '../../hooks/useOpenHotel';
import { getDealRateLabel, getLowestRateLabel } from '../../utils/price.utils';
import { type ComparedRate, findLowestRates, listComparedFacilities } from './comparison.utils';
import { ComparisonRow } from './ComparisonRow';

const PHOTO_WIDTH = 240;
/** With its share of the gaps. Three columns fit a 360-point phone. */
const MIN_COLUMN_WIDTH = 120;

/** One column for each hotel, under names that stay in view. Columns that do not fit scroll sideways. */
export function ComparisonTable({ hotels }: { hotels: HotelDetail[] }): ReactNode {
  const { t } = useTranslation();

  const isWide = useIsWideLayout();
  const openHotel = useOpenHotel();
  const isDealCurrent = useIsDealCurrent();
  const paddingBottom = useBottomInset();
  const lowestRates = findLowestRates(hotels, isDealCurrent);
  const width = scaleWithText(hotels.length * MIN_COLUMN_WIDTH);

  const renderPhoto = (hotel: HotelDetail): ReactNode => (
    <RemoteImage
      mediaPath={hotel.photoUrls[0]}
      displayWidth={PHOTO_WIDTH}
      placeholderIcon="hotel"
      style={styles.photo}
    />
  );
  const renderName = (hotel: HotelDetail): ReactNode => (
    <Touchable onPress={() => openHotel(hotel)} style={styles.name}>
      <AppText
        variant={isWide ? 'label' : 'chip'}
        scaleLimit="bar"
        color="accent"
        numberOfLines={3}
      >
        {hotel.name}
      </AppText>
    </Touchable>
  );
  const renderLowestTag = (hotelId: string, kind: ComparedRate['kind']): ReactNode =>
    lowestRates.some(rate => rate.hotelId === hotelId && rate.kind === kind) && (
      <Tag tone="success" label={t('compare.lowest')} />
    );
  const renderPrice = (hotel: HotelDetail): ReactNode => (
    <>
      <Price label={getLowestRateLabel(hotel)} align="start" />
      {renderLowestTag(hotel.id, 'regular')}
    </>
  );

  const renderDeal = ({ id, deal, currency }: HotelDetail): ReactNode =>
    isDealCurrent(deal) && (
      <>
        <Price label={getDealRateLabel(deal, currency)} align="start" color="success" />
        <Tag tone="success" label={t('deals.discount', { percent: deal.discountPct })} />
        {renderLowestTag(id, 'deal')}
      </>
    );

  const renderCheck = ({ name }: HotelDetail): ReactNode => (
    <View accessible role="img" aria-label={t('compare.has', { name })}>
      <Icon name="checked" size={22} color="success" />
    </View>
  );

  return (
    <ScrollView horizontal contentContainerStyle={styles.fills}>
      <ScrollView
        stickyHeaderIndices={[1]}
        style={{ width }}
        contentContainerStyle={{ paddingBottom }}
      >
        <ComparisonRow hotels={hotels} renderCell={renderPhoto} style={styles.photoRow} />
        <ComparisonRow hotels={hotels} renderCell={renderName} />
        <ComparisonRow hotels={hotels} label={t('compare.price')} renderCell={renderPrice} />
        <ComparisonRow hotels={hotels} label={t('compare.deal')} renderCell={renderDeal} />
        <ComparisonRow
          hotels={hotels}
          label={t('filter.stars')}
          renderCell={({ stars }) =>
            stars !== null && <Stars kind="class" value={stars} size={13} />
          }
        />
        <ComparisonRow
          hotels={hotels}
          label={t('compare.ratings')}
          renderCell={hotel => <Ratings rated={hotel} />}
        />
        <ComparisonRow
          hotels={hotels}
          label={t('kinds.city')}
          renderCell={({ cityName }) =>
            cityName !== null && <AppText variant="meta">{cityName}</AppText>
          }
        />
        {listComparedFacilities(hotels).map(facility => (
          <ComparisonRow
            key={facility}
            hotels={hotels}
            label={describeFacility(facility, t).label}
            renderCell={hotel => hotel.facilities.includes(facility) && renderCheck(hotel)}
          />
        ))}
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fills: { flexGrow: 1 },
  photoRow: { paddingBottom: 0, borderBottomWidth: 0 },
  photo: { width: '100%', maxWidth: PHOTO_WIDTH, aspectRatio: 3 / 2, borderRadius: RADIUS.control },
  name: { maxWidth: '100%', justifyContent: 'flex-start' },
});
