import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { RADIUS, SPACING } from '../../../constants/layout.constants';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useGetServiceInfoQuery } from '../../../store/queries/catalogue.queries';

const LICENCE_NAME = / \([^)]*\)/g;

/** The catalogue's sources without their licences, which the List and Account name. */
export function CatalogueCredit(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  const text = useGetServiceInfoQuery(undefined)
    .data?.credits.join(' · ')
    .replace(LICENCE_NAME, '');
  if (!text) return null;
  return (
    <AppText variant="caption" color="muted" scaleLimit="fixed" style={styles.credit}>
      {t('common.credit', { text })}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  credit: {
    flexShrink: 0,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.card,
    textAlign: 'center',
    pointerEvents: 'none',
  },
}));
