import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/theme.constants';
import type { PriceLabel } from '../../utils/price.utils';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

interface PriceProps {
  label: PriceLabel | null;
  align?: 'start' | 'end';
  color?: ColorName;
  variant?: 'figure' | 'label' | 'title';
}

/** A rate in another currency carries the exchange marker, above its converted figure. */
export function Price({
  label,
  align = 'end',
  color = 'text',
  variant = 'figure',
}: PriceProps): ReactNode {
  const { t } = useTranslation();
  if (label === null) {
    return (
      <AppText variant="meta" color="muted" style={styles[align]}>
        {t('hotel.noRate')}
      </AppText>
    );
  }
  const { comparable, original } = label;
  return (
    <View style={styles[align]}>
      {original !== null && (
        <Row gap="xs" style={styles.original}>
          <View accessible role="img" aria-label={t('hotel.otherCurrency')}>
            <Icon name="converted" size={11} color="muted" />
          </View>
          <AppText variant={comparable ? 'caption' : variant} color={comparable ? 'muted' : color}>
            {original}
          </AppText>
        </Row>
      )}
      {comparable !== null && (
        <AppText variant={variant} color={color}>
          {comparable}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  start: { alignItems: 'flex-start', maxWidth: '100%' },
  end: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
  original: { maxWidth: '100%' },
});
