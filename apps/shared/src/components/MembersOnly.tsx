import type { User } from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session/session.slice';
import { Button } from './Button';
import { EmptyState } from './feedback/EmptyState';
import { FormScreen } from './FormScreen';

/** Guards a screen that a guest can reach by its address or after their session has ended. */
export function MembersOnly({ children }: { children: (user: User) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  if (user) return children(user);
  return (
    <FormScreen>
      <EmptyState icon="account" title={t('signIn.required')}>
        <Button label={t('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
      </EmptyState>
    </FormScreen>
  );
}
