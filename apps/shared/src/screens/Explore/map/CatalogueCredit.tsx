import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { RADIUS, SPACING } from '../../../constants/layout.constants';
import { NO_BREAK_SPACE } from '../../../constants/typography.constants';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useGetServiceInfoQuery } from '../../../store/queries/catalogue.queries';

const LICENCE_NAME = / \([^)]*\)/g;

/** The catalogue's sources. The List and Account name them in full, with their licences. */
export function CatalogueCredit({ floats = false }: { floats?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();

  const text = useGetServiceInfoQuery(undefined)
    .data?.credits.join(' · ')
    .replace(LICENCE_NAME, '');
  if (floats && !text) return null;
  // In the filter card it always takes one line, so that the card never covers the map's attribution.
  return (
    <AppText
      variant="caption"
      color="muted"
      scaleLimit="fixed"
      numberOfLines={floats ? undefined : 1}
      style={floats ? [styles.floating, isWide && styles.atTopEdge] : styles.inCard}
    >
      {text ? t('common.credit', { text }) : NO_BREAK_SPACE}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  inCard: { textAlign: 'center' },
  floating: {
    flexShrink: 0,
    paddingVertical: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.card,
    textAlign: 'center',
    pointerEvents: 'none',
  },
  atTopEdge: {
    marginTop: -SPACING.md,
    paddingTop: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
}));
