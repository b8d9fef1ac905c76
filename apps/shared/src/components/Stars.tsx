import { STAR_LEVELS } from '@nightpin/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';

interface StarsProps {
  value: number;
  /** A hotel class shows only its own stars; a rating shows all five. */
  kind: 'class' | 'rating';
  size?: number;
}

export const Stars = memo(function Stars({ value, kind, size = 14 }: StarsProps) {
  const { t } = useTranslation();
  const label =
    kind === 'class' ? t('hotel.stars', { count: value }) : t('rating.outOfFive', { value });
  const levels = STAR_LEVELS.filter(level => kind === 'rating' || level <= value);
  const nearestHalf = Math.round(value * 2) / 2;
  return (
    <View accessible role="img" aria-label={label} style={styles.stars}>
      {levels.map(level =>
        nearestHalf <= level - 1 ? (
          <Icon key={level} name="starOutline" size={size} color="muted" />
        ) : (
          <Icon
            key={level}
            name={nearestHalf < level ? 'starHalf' : 'star'}
            size={size}
            color="star"
          />
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({ stars: { flexDirection: 'row' } });
