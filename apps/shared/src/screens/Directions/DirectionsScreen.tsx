import type { HotelSummary } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLoadState } from '../../components/feedback/ScreenLoadState';
import { KeyboardAvoidingScreen } from '../../components/KeyboardAvoidingScreen';
import { useSideMap } from '../../components/map/useSideMap';
import { OriginPicker } from '../../components/search/OriginPicker';
import { type ChosenOrigin, useChosenOrigin } from '../../components/search/useChosenOrigin';
import { useHotel } from '../../hooks/useHotel';
import type { RootScreenProps } from '../../navigation/navigation.types';
import { RoutePlan } from './RoutePlan';

function StartPicker({
  hotel,
  chosenOrigin,
}: {
  hotel: HotelSummary;
  chosenOrigin: ChosenOrigin;
}): ReactNode {
  const { t } = useTranslation();
  useSideMap(undefined, hotel);
  return (
    <OriginPicker
      chosenOrigin={chosenOrigin}
      near={hotel}
      fieldLabel={t('directions.searchStart')}
      title={t('directions.pickStart')}
      hint={t('directions.pickStartHint', { name: hotel.name })}
    />
  );
}

export function DirectionsScreen({ route }: RootScreenProps<'Directions'>): ReactNode {
  const { t } = useTranslation();
  const { summary: hotel, error, refetch } = useHotel(route.params.id);
  const chosenOrigin = useChosenOrigin(hotel);

  function renderContent(): ReactNode {
    if (hotel === undefined) return <ScreenLoadState error={error} onRetry={refetch} />;
    if (chosenOrigin.position === null) {
      return <StartPicker hotel={hotel} chosenOrigin={chosenOrigin} />;
    }
    return (
      <RoutePlan
        key={hotel.id}
        hotel={hotel}
        start={chosenOrigin.position}
        startName={chosenOrigin.name ?? t('location.yours')}
        onChangeStart={chosenOrigin.startPicking}
      />
    );
  }

  return <KeyboardAvoidingScreen>{renderContent()}</KeyboardAvoidingScreen>;
}
