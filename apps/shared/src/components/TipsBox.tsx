import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS } from '../constants/layout.constants';
import { createThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';

export function TipsBox({ tips }: { tips: string[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (tips.length === 0) return null;
  return (
    <Column isPadded gap="sm" style={styles.box}>
      <Row>
        <Icon name="tip" color="warning" />
        <AppText variant="label" color="warning" headingLevel={2}>
          {t('detail.tips')}
        </AppText>
      </Row>
      {tips.map((tip, index) => (
        <Row key={index} style={styles.tip}>
          <AppText aria-hidden style={styles.bullet}>
            •
          </AppText>
          <AppText>{tip}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: { borderRadius: RADIUS.card, backgroundColor: colors.warningTint },
  tip: { alignItems: 'flex-start' },
  bullet: { flexShrink: 0, minWidth: 16, textAlign: 'center' },
}));
