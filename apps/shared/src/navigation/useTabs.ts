import { useTranslation } from 'react-i18next';
import type { IconName } from '../constants/icon.constants';
import { useAppSelector } from '../store/hooks';
import { selectIsModerator } from '../store/session/session.slice';
import type { TabParamList } from './navigation.types';

export interface Tab {
  name: keyof TabParamList;
  label: string;
  icon: IconName;
}

export function useTabs(): Tab[] {
  const { t } = useTranslation();
  const isModerator = useAppSelector(selectIsModerator);
  const tabs: Tab[] = [
    { name: 'Explore', label: t('explore.title'), icon: 'map' },
    { name: 'Deals', label: t('deals.title'), icon: 'deal' },
    { name: 'Favourites', label: t('favourites.title'), icon: 'heart' },
    { name: 'Moderation', label: t('moderation.title'), icon: 'moderation' },
    { name: 'Account', label: t('account.title'), icon: 'account' },
  ];
  return tabs.filter(tab => tab.name !== 'Moderation' || isModerator);
}
