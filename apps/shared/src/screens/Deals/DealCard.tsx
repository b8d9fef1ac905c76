import type { DealListing } from '@nightpin/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Price } from '../../components/hotel/Price';
import { NameText } from '../../components/NameText';
import { RemoteImage } from '../../components/RemoteImage';
import { Row } from '../../components/Row';
import { Stars } from '../../components/Stars';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/layout.constants';
import { createTextColumnStyle } from '../../constants/typography.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useOpenHotel } from '../../hooks/useOpenHotel';
import { formatDealExpiry } from '../../utils/deal.utils';
import { formatDistance } from '../../utils/format.utils';
import { getDealRateLabel } from '../../utils/price.utils';

const PHOTO_WIDTH = 320;

export const DealCard = memo(function DealCard({ deal }: { deal: DealListing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openHotel = useOpenHotel();
  const isShort = useIsShortWindow();
  const { hotel, distance } = deal;
  const location = [hotel.cityName, distance !== null && formatDistance(distance, t)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable testID="deal-card" onPress={() => openHotel(hotel)} style={styles.item}>
      <Card style={styles.card}>
        <RemoteImage
          mediaPath={hotel.photoUrls[0]}
          displayWidth={PHOTO_WIDTH}
          placeholderIcon="hotel"
          style={isShort ? styles.shortPhoto : styles.photo}
        />
        <Row wraps gap="md" style={styles.details}>
          <Column gap="xs" style={styles.description}>
            <NameText variant="rowTitle" numberOfLines={3}>
              {hotel.name}
            </NameText>
            <Row wraps>
              {hotel.stars !== null && <Stars kind="class" value={hotel.stars} />}
              <AppText variant="meta" color="muted">
                {location}
              </AppText>
            </Row>
            <AppText variant="meta">{deal.title}</AppText>
          </Column>
          <Column style={styles.figures}>
            <Price label={getDealRateLabel(deal, hotel.currency)} variant="title" color="success" />
            <AppText variant="caption" color="muted">
              {formatDealExpiry(deal, t)}
            </AppText>
          </Column>
        </Row>
        <View style={styles.discount}>
          <AppText variant="label" color="onFill">
            {t('deals.discount', { percent: deal.discountPct })}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  item: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  photo: { height: 140 },
  shortPhoto: { height: 72 },
  details: { padding: SPACING.md },
  description: createTextColumnStyle(135),
  figures: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
  discount: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.successFill,
  },
}));
