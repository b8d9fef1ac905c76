import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useChosenOrigin } from '../../components/search/useChosenOrigin';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { InterestDeals } from './InterestDeals';
import { NearbyDeals } from './NearbyDeals';

const TAB_KEYS = ['nearMe', 'myInterests'] as const;

export function DealsScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TAB_KEYS)[number]>('nearMe');
  // Held here, so that a picked city survives a look at the other tab.
  const chosenOrigin = useChosenOrigin();
  return (
    <Screen title={t('deals.title')}>
      <UnderlineTabs
        tabs={TAB_KEYS.map(key => ({ key, label: t(`deals.${key}`) }))}
        selectedKey={tab}
        onSelect={setTab}
      />
      {tab === 'nearMe' ? <NearbyDeals chosenOrigin={chosenOrigin} /> : <InterestDeals />}
    </Screen>
  );
}
