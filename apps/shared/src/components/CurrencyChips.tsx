import { DISPLAY_CURRENCIES, type DisplayCurrency } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshStaleResults } from '../store/explore/explore.thunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectCurrency, settingsChanged } from '../store/settings.slice';
import { ChipGroup } from './ChipGroup';

/** Sets the display currency, and reprices the loaded results. */
export function CurrencyChips({ onChange }: { onChange?: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedCurrency = useAppSelector(selectCurrency);

  function changeCurrency(currency: DisplayCurrency): void {
    dispatch(settingsChanged({ currency }));
    dispatch(refreshStaleResults());
    onChange?.();
  }

  return (
    <ChipGroup
      title={t('settings.currency')}
      hint={t('settings.currencyHint')}
      options={DISPLAY_CURRENCIES}
      selectedOptions={[selectedCurrency]}
      getLabel={code => code}
      onPress={changeCurrency}
    />
  );
}
