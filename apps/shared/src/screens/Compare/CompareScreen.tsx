import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadState } from '../../components/feedback/LoadState';
import { useSideMap } from '../../components/map/useSideMap';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/navigation.types';
import { useAppSelector } from '../../store/hooks';
import { useListHotelDetailsQuery } from '../../store/queries/catalogue.queries';
import { selectCurrency } from '../../store/settings.slice';
import { MAX_COMPARED_HOTELS } from './ComparePicker';
import { ComparisonTable } from './ComparisonTable';

export function CompareScreen({ route }: RootScreenProps<'Compare'>): ReactNode {
  const { t } = useTranslation();
  const ids = [...new Set(String(route.params?.ids).match(/\d+/g))].slice(0, MAX_COMPARED_HOTELS);
  const {
    currentData: hotels,
    error,
    refetch,
  } = useListHotelDetailsQuery({ ids, currency: useAppSelector(selectCurrency) });
  useSideMap(hotels);

  function renderContent(): ReactNode {
    if (ids.length === 0)
      return <EmptyState icon="compare" title={t('compare.pick')} hint={t('compare.pickHint')} />;
    return hotels ? (
      <ComparisonTable hotels={hotels} />
    ) : (
      <LoadState error={error} onRetry={refetch} />
    );
  }

  return <Screen>{renderContent()}</Screen>;
}
