import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ActionRow } from '../../components/ActionRow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { CommunityRules } from '../../components/community/CommunityRules';
import { DataCredits } from '../../components/DataCredits';
import { Divider } from '../../components/Divider';
import { Screen } from '../../components/Screen';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/session.slice';
import { InterestsCard } from './InterestsCard';
import { PreferencesCard } from './PreferencesCard';
import { ProfileCard } from './ProfileCard';
import { RowGroup } from './RowGroup';
import { SessionRows } from './SessionRows';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const paddingBottom = useBottomInset();

  return (
    <Screen title={t('account.title')}>
      <ScrollView
        key={user?.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      >
        <Column isPadded gap="lg">
          {user ? (
            <>
              <ProfileCard user={user} />
              <RowGroup>
                <ActionRow
                  icon="edit"
                  label={t('account.myContent')}
                  trailingIcon="forward"
                  onPress={() => navigation.navigate('MyContent')}
                />
                <Divider />
                <ActionRow
                  icon="block"
                  label={t('account.blockedMembers')}
                  trailingIcon="forward"
                  onPress={() => navigation.navigate('BlockedMembers')}
                />
              </RowGroup>
              <InterestsCard user={user} />
            </>
          ) : (
            <Card>
              <AppText variant="section" headingLevel={2}>
                {t('account.guestTitle')}
              </AppText>
              <AppText color="muted">{t('account.guestHint')}</AppText>
              <Button label={t('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
            </Card>
          )}
          <PreferencesCard />
          <CommunityRules />
          {user && <SessionRows userId={user.id} />}
          <DataCredits />
        </Column>
      </ScrollView>
    </Screen>
  );
}
