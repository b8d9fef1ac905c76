import { resolveDealInterests } from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/session.slice';
import { DealList } from './DealList';

export function InterestDeals(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const interests = resolveDealInterests(useAppSelector(selectUser)?.interests ?? []);
  return (
    <DealList
      scope={{ interests }}
      scopeText={interests.map(interest => t(`interests.${interest}`)).join(', ')}
      onChangeScope={() => runAsMember(() => navigation.navigate('Tabs', { screen: 'Account' }))}
    />
  );
}
