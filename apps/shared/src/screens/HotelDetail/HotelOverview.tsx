import type { HotelDetail } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ExpandableText } from '../../components/ExpandableText';
import { Notice } from '../../components/feedback/Notice';
import { describeFacility } from '../../components/hotel/facilities';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { TipsBox } from '../../components/TipsBox';
import { SPACING } from '../../constants/layout.constants';
import { createTextColumnStyle } from '../../constants/typography.constants';
import { HotelContact } from './HotelContact';
import { HotelRates } from './HotelRates';

function FacilityGrid({ facilities }: { facilities: string[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {facilities.map(name => {
        const { icon, label } = describeFacility(name, t);
        return (
          <Row key={name} style={styles.facility}>
            <IconDisc icon={icon} size={34} />
            <AppText variant="meta">{label}</AppText>
          </Row>
        );
      })}
    </View>
  );
}

export function HotelOverview({
  hotel,
  showsMap,
}: {
  hotel: HotelDetail;
  showsMap: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {hotel.retired && <Notice tone="warning" message={t('hotel.retired')} />}
      <HotelRates hotel={hotel} />
      {hotel.description !== null && (
        <Section title={t('detail.about')}>
          <ExpandableText text={hotel.description} />
        </Section>
      )}
      {hotel.facilities.length > 0 && (
        <Section title={t('hotel.facilities')}>
          <FacilityGrid facilities={hotel.facilities} />
        </Section>
      )}
      <TipsBox tips={hotel.tips} />
      <HotelContact hotel={hotel} showsMap={showsMap} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  facility: {
    ...createTextColumnStyle(130),
    minWidth: '50%',
    maxWidth: '100%',
    paddingRight: SPACING.xs,
  },
});
