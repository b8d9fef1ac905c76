import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../constants/layout.constants';
import { useGetServiceInfoQuery } from '../../../store/queries/catalogue.queries';

const LICENCE_NAME = / \([^)]*\)/g;

/** The catalogue's sources on one line at the map's edge. The List and Account have them in full. */
export function CatalogueCredit({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const { t } = useTranslation();

  const text = useGetServiceInfoQuery(undefined)
    .data?.credits.join(' · ')
    .replace(LICENCE_NAME, '');
  if (!text) return null;
  return (
    <AppText numberOfLines={1} scaleLimit="fixed" style={[styles.credit, { [edge]: 0 }]}>
      {t('common.credit', { text })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The size of the base map's own attribution.
  credit: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    opacity: 0.7,
    fontSize: 9,
    lineHeight: SPACING.md,
  },
});
