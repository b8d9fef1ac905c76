import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { createMarker } from '../../components/map/markers';
import { PinMap } from '../../components/map/PinMap';
import { PagedList } from '../../components/PagedList';
import { ScopeRow } from '../../components/search/ScopeRow';
import { useSidePane } from '../../contexts/SidePaneContext';
import { useIsDealCurrent } from '../../hooks/useIsDealCurrent';
import { usePagedItems } from '../../hooks/usePagedItems';
import type { DealScope } from '../../services/api.types';
import { useAppSelector } from '../../store/hooks';
import { useListDealsInfiniteQuery } from '../../store/queries/catalogue.queries';
import { selectCurrency } from '../../store/settings.slice';
import { DealCard } from './DealCard';

interface DealListProps {
  scope: DealScope;
  scopeText: string;
  onChangeScope: () => void;
}

export function DealList({ scope, scopeText, onChangeScope }: DealListProps): ReactNode {
  const { t } = useTranslation();
  const isDealCurrent = useIsDealCurrent();
  const deals = usePagedItems(
    useListDealsInfiniteQuery({ scope, currency: useAppSelector(selectCurrency) }),
  );

  useSidePane(
    useMemo(() => {
      const bestDeals = deals.items.filter(
        deal => deals.items.find(({ hotelId }) => hotelId === deal.hotelId) === deal,
      );
      const markers = bestDeals.map(({ hotel, discountPct }) =>
        createMarker(hotel, {
          id: hotel.id,
          kind: 'price',
          tone: 'deal',
          label: t('deals.discount', { percent: discountPct }),
          accessibilityLabel: hotel.name,
        }),
      );
      return markers.length > 0 ? <PinMap pinScreen="Hotel" markers={markers} /> : null;
    }, [deals.items, t]),
  );

  return (
    <>
      <ScopeRow text={scopeText} onChange={onChangeScope} />
      <PagedList
        paged={{ ...deals, items: deals.items.filter(deal => isDealCurrent(deal)) }}
        keyExtractor={deal => deal.id}
        renderItem={({ item }) => <DealCard deal={item} />}
        ItemSeparatorComponent={null}
        emptyState={<EmptyState icon="deal" title={t('deals.none')} hint={t('deals.noneHint')} />}
      />
    </>
  );
}
