import type { HotelDetail } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/feedback/Notice';
import { PriceGrid } from '../../components/PriceGrid';
import { Section } from '../../components/Section';
import { formatMoney } from '../../utils/format.utils';
import { getRateRangeLabel } from '../../utils/price.utils';

/** A median of fewer hotels, this one included, is not representative. */
const MIN_MEDIAN_HOTEL_COUNT = 3;
const TYPICAL_WITHIN_PERCENT = 5;

function PriceComparison({
  hotel: { typicalPrice, displayPrice, cityName },
}: {
  hotel: HotelDetail;
}): ReactNode {
  const { t } = useTranslation();
  if (
    !typicalPrice?.median.amount ||
    !displayPrice ||
    typicalPrice.hotelCount < MIN_MEDIAN_HOTEL_COUNT
  ) {
    return null;
  }
  const { median, stars } = typicalPrice;
  const percent = Math.round((displayPrice.min / median.amount - 1) * 100);
  const direction = percent < 0 ? 'below' : 'above';
  const level = Math.abs(percent) <= TYPICAL_WITHIN_PERCENT ? 'typical' : direction;
  const values = {
    percent: Math.abs(percent),
    stars,
    city: cityName,
    price: formatMoney(Math.round(median.amount), median.currency),
  };
  return (
    <Notice
      tone={level === 'below' ? 'success' : 'accent'}
      icon="compare"
      message={t(`hotel.priceComparison.${level}`, values)}
    />
  );
}

export function HotelRates({ hotel }: { hotel: HotelDetail }): ReactNode {
  const { t } = useTranslation();
  if (hotel.minRate === null) return null;
  const rooms =
    hotel.rooms.length > 0 ? hotel.rooms : [{ ...hotel, roomType: t('hotel.allRooms') }];
  return (
    <Section title={t('hotel.rates')}>
      <PriceComparison hotel={hotel} />
      <PriceGrid
        cells={rooms.map(room => ({
          key: `${room.roomType}/${room.currency}`,
          heading: <AppText variant="meta">{room.roomType}</AppText>,
          price: getRateRangeLabel(room),
        }))}
      />
    </Section>
  );
}
