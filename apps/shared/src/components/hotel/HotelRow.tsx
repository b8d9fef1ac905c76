import { getDistanceMetres, type HotelSummary, type Position } from '@nightpin/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.constants';
import { createTextColumnStyle } from '../../constants/typography.constants';
import { useOpenHotel } from '../../hooks/useOpenHotel';
import { formatDistance } from '../../utils/format.utils';
import { getLowestRateLabel } from '../../utils/price.utils';
import { AppText } from '../AppText';
import { NameText } from '../NameText';
import { RemoteImage } from '../RemoteImage';
import { Row } from '../Row';
import { Stars } from '../Stars';
import { Touchable } from '../Touchable';
import { DealTag } from './DealTag';
import { FavouriteButton } from './FavouriteButton';
import { Price } from './Price';
import { Ratings } from './Ratings';

const PHOTO_SIZE = 100;

interface HotelRowProps {
  hotel: HotelSummary;
  /** Shows the distance from here in place of the city. */
  origin?: Position;
  /** Leaves out the photo and shortens the name, for large text that cannot scroll. */
  isCompact?: boolean;
  ignoresPress?: boolean;
  onHoverChange?: (hotelId: string | null) => void;
}

/** A hotel wherever it is listed or previewed. Opens Hotel detail. */
export const HotelRow = memo(function HotelRow({
  hotel,
  origin,
  isCompact,
  ignoresPress,
  onHoverChange,
}: HotelRowProps) {
  const { t } = useTranslation();
  const openHotel = useOpenHotel();
  const location = origin ? formatDistance(getDistanceMetres(origin, hotel), t) : hotel.cityName;

  return (
    <View testID="hotel-row">
      <Touchable
        onPress={ignoresPress ? undefined : () => openHotel(hotel)}
        onHoverIn={() => onHoverChange?.(hotel.id)}
        onHoverOut={() => onHoverChange?.(null)}
        style={styles.row}
      >
        {!isCompact && (
          <RemoteImage
            mediaPath={hotel.photoUrls[0]}
            displayWidth={PHOTO_SIZE}
            placeholderIcon="hotel"
            style={styles.photo}
          />
        )}
        <View style={styles.details}>
          <View style={styles.name}>
            <NameText variant="rowTitle" numberOfLines={isCompact ? 2 : 3}>
              {hotel.name}
            </NameText>
          </View>
          <Row wraps>
            {hotel.stars !== null && <Stars kind="class" value={hotel.stars} />}
            {location !== null && (
              <AppText variant="meta" color="muted">
                {location}
              </AppText>
            )}
            {hotel.deal && <DealTag deal={hotel.deal} currency={hotel.currency} />}
          </Row>
          <Row wraps spreads style={styles.footer}>
            <Ratings rated={hotel} />
            <Price label={getLowestRateLabel(hotel)} />
          </Row>
        </View>
      </Touchable>
      <View style={styles.heart}>
        <FavouriteButton hotel={hotel} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // With large text, the details wrap below the photo.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  photo: { width: PHOTO_SIZE, maxWidth: '28%', height: PHOTO_SIZE, borderRadius: RADIUS.card },
  details: { ...createTextColumnStyle(135), gap: SPACING.xs },
  name: { marginRight: 32 },
  footer: { alignItems: 'flex-end', marginTop: 'auto' },
  heart: { position: 'absolute', top: 1, right: SPACING.xs },
});
