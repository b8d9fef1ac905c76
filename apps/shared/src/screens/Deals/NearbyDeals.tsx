import { DEAL_RADIUS_METRES } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OriginPicker } from '../../components/search/OriginPicker';
import type { ChosenOrigin } from '../../components/search/useChosenOrigin';
import { formatDistance } from '../../utils/format.utils';
import { DealList } from './DealList';

export function NearbyDeals({ chosenOrigin }: { chosenOrigin: ChosenOrigin }): ReactNode {
  const { t } = useTranslation();
  const { position, name, startPicking } = chosenOrigin;
  if (position === null) {
    return (
      <OriginPicker
        kind="city"
        chosenOrigin={chosenOrigin}
        fieldLabel={t('deals.searchCity')}
        title={t('deals.pickCity')}
        hint={t('deals.pickCityHint')}
      />
    );
  }
  const distance = formatDistance(DEAL_RADIUS_METRES, t);
  return (
    <DealList
      scope={{ near: { lat: position.lat, lng: position.lng } }}
      scopeText={
        name === null
          ? t('deals.withinOfYou', { distance })
          : t('deals.withinOfCity', { distance, name })
      }
      onChangeScope={startPicking}
    />
  );
}
