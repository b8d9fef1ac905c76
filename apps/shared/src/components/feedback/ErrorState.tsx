import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, type Failure } from '../../utils/failure.utils';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

export function ErrorState({
  failure,
  onRetry,
}: {
  failure: Failure;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (failure.code === 'not_found') {
    return (
      <EmptyState icon="search" title={t('errors.notFoundTitle')} hint={t('errors.notFoundHint')}>
        <Button
          variant="outlined"
          icon="map"
          label={t('favourites.explore')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Explore' }, { pop: true })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="warning" title={t('errors.loadFailed')} hint={describeFailure(failure, t)}>
      <Button variant="outlined" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
