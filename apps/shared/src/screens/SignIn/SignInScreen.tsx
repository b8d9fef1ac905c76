import type { SignInAddress } from '@nightpin/core';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Column } from '../../components/Column';
import { CommunityRules } from '../../components/community/CommunityRules';
import { ErrorState } from '../../components/feedback/ErrorState';
import { FormScreen } from '../../components/FormScreen';
import { Spinner } from '../../components/Spinner';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { RootScreenProps } from '../../navigation/navigation.types';
import { useAppSelector } from '../../store/hooks';
import { useGetServiceInfoQuery } from '../../store/queries/catalogue.queries';
import { selectUser } from '../../store/session/session.slice';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { NameStep } from './NameStep';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const { data: serviceInfo, error, refetch } = useGetServiceInfoQuery(undefined);
  const [address, setAddress] = useState<SignInAddress>({ email: '' });
  const [wasCodeSent, setWasCodeSent] = useState(false);
  const isShort = useIsShortWindow();
  const hasRoomForBrand = !useHasLargeText() && !isShort;
  const isFirstStep = user === null && !wasCodeSent;
  const isComplete = user !== null && !user.needsDisplayName;

  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  function renderStep(): ReactNode {
    if (user) return user.needsDisplayName && <NameStep />;
    if (wasCodeSent) {
      return <CodeStep address={address} onChangeAddress={() => setWasCodeSent(false)} />;
    }
    if (serviceInfo === undefined) {
      return error ? <ErrorState failure={error} onRetry={refetch} /> : <Spinner />;
    }
    return (
      <AddressStep
        channels={serviceInfo.signInChannels}
        address={address}
        onChange={setAddress}
        onCodeSent={() => setWasCodeSent(true)}
      />
    );
  }

  return (
    <FormScreen>
      {hasRoomForBrand && (
        <Column gap="xs" style={styles.brand}>
          <BrandMark size={56} />
          <AppText variant="brand">{t('app.name')}</AppText>
          {isFirstStep && (
            <AppText color="muted" style={styles.tagline}>
              {t('signIn.tagline')}
            </AppText>
          )}
        </Column>
      )}
      <Column gap="lg">{renderStep()}</Column>
      {serviceInfo && <CommunityRules />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center' },
  tagline: { textAlign: 'center' },
});
