import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../utils/format.utils';
import { listRatings, type Rated } from '../../utils/rating.utils';
import { AppText } from '../AppText';

/** One labelled line for our members' rating and one for the external rating. They are never blended. */
export function Ratings({ rated }: { rated: Rated }): ReactNode {
  const { t } = useTranslation();
  const ratings = listRatings(rated, t);
  return (
    <View style={styles.lines}>
      {ratings.length === 0 && (
        <AppText variant="caption" color="muted">
          {t('rating.none')}
        </AppText>
      )}
      {ratings.map(({ score, source, count }, index) => (
        <AppText key={index} variant="caption" color="muted">
          <AppText variant="chip" color="accent">
            {score}
          </AppText>
          {count === null ? ` ${source}` : ` ${source} (${formatNumber(count)})`}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { flexShrink: 1 } });
