import type { HotelDetail } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { describeFacility } from '../../components/hotel/facilities';
import { Price } from '../../components/hotel/Price';
import { Ratings } from '../../components/hotel/Ratings';
import { Icon } from '../../components/Icon';
import { RemoteImage } from '../../components/RemoteImage';
import { Stars } from '../../components/Stars';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/layout.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsDealCurrent } from '../../hooks/useIsDealCurrent';
import { useOpenHotel } from '../../hooks/useOpenHotel';
import { getDealRateLabel, getLowestRateLabel } from '../../utils/price.utils';

const PHOTO_WIDTH = 160;

interface ComparisonRowProps {
  hotels: HotelDetail[];
  label?: string;
  /** A cell with nothing to show gets a dash. */
  renderCell: (hotel: HotelDetail) => ReactNode;
}

function ComparisonRow({ hotels, label, renderCell }: ComparisonRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {label !== undefined && (
        <AppText variant="tag" color="muted" headingLevel={2}>
          {label}
        </AppText>
      )}
      <View style={styles.cells}>
        {hotels.map(hotel => (
          <View key={hotel.id} style={styles.cell}>
            {renderCell(hotel) || <AppText color="muted">–</AppText>}
          </View>
        ))}
      </View>
    </View>
  );
}

/** One column for each hotel, under a header that stays in view. */
export function ComparisonTable({ hotels }: { hotels: HotelDetail[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openHotel = useOpenHotel();
  const isDealCurrent = useIsDealCurrent();
  const paddingBottom = useBottomInset();
  const facilities = [...new Set(hotels.flatMap(hotel => hotel.facilities))];
  const prices = hotels.flatMap(hotel => hotel.displayPrice ?? []);
  // Saved copies can be in different display currencies, which cannot be compared.
  const arePricesComparable = new Set(prices.map(price => price.currency)).size === 1;
  const lowestPrice = arePricesComparable ? Math.min(...prices.map(price => price.min)) : NaN;

  const renderHeading = (hotel: HotelDetail): ReactNode => (
    <Touchable onPress={() => openHotel(hotel)} style={styles.heading}>
      <RemoteImage
        mediaPath={hotel.photoUrls[0]}
        displayWidth={PHOTO_WIDTH}
        placeholderIcon="hotel"
        style={styles.photo}
      />
      <AppText variant="chip" color="accent" numberOfLines={3}>
        {hotel.name}
      </AppText>
    </Touchable>
  );

  const renderPrice = (hotel: HotelDetail): ReactNode => (
    <>
      <Price label={getLowestRateLabel(hotel)} align="start" />
      {hotel.displayPrice?.min === lowestPrice && (
        <Tag tone="success" label={t('compare.lowest')} />
      )}
    </>
  );

  const renderDeal = ({ deal, currency }: HotelDetail): ReactNode =>
    isDealCurrent(deal) && (
      <>
        <Price label={getDealRateLabel(deal, currency)} align="start" color="success" />
        <Tag tone="success" label={t('deals.discount', { percent: deal.discountPct })} />
      </>
    );

  const renderCheck = ({ name }: HotelDetail): ReactNode => (
    <View accessible role="img" aria-label={t('compare.has', { name })}>
      <Icon name="checked" size={22} color="success" />
    </View>
  );

  return (
    <ScrollView stickyHeaderIndices={[0]} contentContainerStyle={{ paddingBottom }}>
      <ComparisonRow hotels={hotels} renderCell={renderHeading} />
      <ComparisonRow hotels={hotels} label={t('compare.price')} renderCell={renderPrice} />
      <ComparisonRow hotels={hotels} label={t('compare.deal')} renderCell={renderDeal} />
      <ComparisonRow
        hotels={hotels}
        label={t('filter.stars')}
        renderCell={({ stars }) => stars !== null && <Stars kind="class" value={stars} size={13} />}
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
      {facilities.map(facility => (
        <ComparisonRow
          key={facility}
          hotels={hotels}
          label={describeFacility(facility, t).label}
          renderCell={hotel => hotel.facilities.includes(facility) && renderCheck(hotel)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  heading: { alignSelf: 'stretch', gap: SPACING.xs },
  photo: { height: 76, borderRadius: RADIUS.control },
}));
