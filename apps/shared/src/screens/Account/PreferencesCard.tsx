import { DISPLAY_CURRENCIES, type DisplayCurrency } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { THEME_PREFERENCES } from '../../constants/theme.constants';
import { refreshStaleResults } from '../../store/explore/explore.thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settings.slice';
import { ChipGroup } from './ChipGroup';

/** Settings of this device, for guests and members alike. */
export function PreferencesCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);

  function changeCurrency(currency: DisplayCurrency): void {
    dispatch(settingsChanged({ currency }));
    dispatch(refreshStaleResults());
  }

  return (
    <Card>
      <ChipGroup
        title={t('settings.currency')}
        options={DISPLAY_CURRENCIES}
        selectedOptions={[settings.currency]}
        getLabel={code => code}
        onPress={changeCurrency}
      />
      <Divider />
      <ChipGroup
        title={t('settings.theme')}
        options={THEME_PREFERENCES}
        selectedOptions={[settings.theme]}
        getLabel={theme => t(`settings.themes.${theme}`)}
        onPress={theme => dispatch(settingsChanged({ theme }))}
      />
    </Card>
  );
}
