import type { PlaceSummary } from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { NameText } from '../../components/NameText';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/layout.constants';
import { createTextColumnStyle } from '../../constants/typography.constants';
import { formatNumber } from '../../utils/format.utils';

export function PlaceRanking({
  title,
  places,
}: {
  title: string;
  places: PlaceSummary[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (places.length === 0) return null;
  return (
    <Section title={title}>
      <Column gap="sm">
        {places.map(({ id, name, avgRating, ratingCount }, index) => (
          <Touchable
            key={id}
            testID="ranked-place"
            onPress={() => navigation.navigate('Place', { id })}
          >
            <Card style={styles.card}>
              <AppText variant="label" color="muted" style={styles.rank}>
                {index + 1}
              </AppText>
              <Row wraps gap="md" style={styles.details}>
                <Column style={styles.name}>
                  <NameText variant="label">{name}</NameText>
                  <AppText variant="meta" color="muted">
                    {ratingCount > 0
                      ? t('rating.reviewCount', { count: ratingCount })
                      : t('rating.none')}
                  </AppText>
                </Column>
                {avgRating !== null && (
                  <Row gap="xs">
                    <Icon name="star" color="star" />
                    <AppText variant="figure" color="accent">
                      {formatNumber(avgRating, 1)}
                    </AppText>
                  </Row>
                )}
              </Row>
            </Card>
          </Touchable>
        ))}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  details: { flex: 1 },
  // With large text, the rating wraps below the name.
  name: createTextColumnStyle(130),
  rank: { flexShrink: 0, minWidth: 20, textAlign: 'center' },
});
