import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { RADIUS, SPACING } from '../../../constants/layout.constants';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useGetServiceInfoQuery } from '../../../store/queries/catalogue.queries';

const LICENCE_NAME = / \([^)]*\)/g;

/** The catalogue's sources on one line at the map's edge. The List and Account have them in full. */
export function CatalogueCredit({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  const text = useGetServiceInfoQuery(undefined)
    .data?.credits.join(' · ')
    .replace(LICENCE_NAME, '');
  if (!text) return null;
  return (
    <AppText numberOfLines={1} scaleLimit="fixed" style={[styles.credit, styles[edge]]}>
      {t('common.credit', { text })}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The size of the base map's own attribution.
  credit: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    fontSize: 9,
    lineHeight: SPACING.md,
  },
  top: { top: 0, borderRadius: RADIUS.tag, backgroundColor: colors.card, color: colors.muted },
  bottom: { bottom: 0, opacity: 0.7 },
}));
