import type { HotelDetail, HotelSummary } from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Price } from '../../components/hotel/Price';
import { Ratings } from '../../components/hotel/Ratings';
import { NameText } from '../../components/NameText';
import { Row } from '../../components/Row';
import { Stars } from '../../components/Stars';
import { RADIUS, SPACING } from '../../constants/layout.constants';
import { createTextColumnStyle } from '../../constants/typography.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useIsDealCurrent } from '../../hooks/useIsDealCurrent';
import { formatDealExpiry } from '../../utils/deal.utils';
import { getDealRateLabel, getLowestRateLabel } from '../../utils/price.utils';

export function HotelSummaryCard({ hotel }: { hotel: HotelSummary | HotelDetail }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isDealCurrent = useIsDealCurrent();
  const lowestRate = getLowestRateLabel(hotel);
  // One line, so that the card keeps its height when the address arrives.
  const location = ('address' in hotel ? hotel.address : null) ?? hotel.cityName;
  const { deal } = hotel;

  return (
    <>
      <Column gap="xs">
        <NameText variant="title" headingLevel={2}>
          {hotel.name}
        </NameText>
        {hotel.stars !== null && <Stars kind="class" value={hotel.stars} size={17} />}
        {location !== null && (
          <AppText variant="meta" color="muted" numberOfLines={1}>
            {location}
          </AppText>
        )}
      </Column>
      <Row wraps spreads>
        <Ratings rated={hotel} />
        <Column style={styles.rate}>
          <Price label={lowestRate} variant="title" />
          {lowestRate && (
            <AppText variant="caption" color="muted">
              {t('hotel.lowestRate')}
            </AppText>
          )}
        </Column>
      </Row>
      {isDealCurrent(deal) && (
        <Row wraps style={styles.deal}>
          <Column style={styles.dealText}>
            <AppText
              variant="chip"
              color="success"
            >{`${t('deals.discount', { percent: deal.discountPct })} · ${deal.title}`}</AppText>
            <AppText variant="caption" color="muted">
              {formatDealExpiry(deal, t)}
            </AppText>
          </Column>
          <Price label={getDealRateLabel(deal, hotel.currency)} color="success" />
        </Row>
      )}
      <Button
        icon="directions"
        label={t('directions.title')}
        onPress={() => navigation.navigate('Directions', { id: hotel.id })}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  rate: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
  deal: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.successTint },
  dealText: createTextColumnStyle(130),
}));
