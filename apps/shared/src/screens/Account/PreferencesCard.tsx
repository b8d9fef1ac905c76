import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { CurrencyChips } from '../../components/CurrencyChips';
import { Divider } from '../../components/Divider';
import { THEME_PREFERENCES } from '../../constants/theme.constants';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectThemePreference, settingsChanged } from '../../store/settings.slice';

/** Settings of this device, for guests and members alike. */
export function PreferencesCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector(selectThemePreference);

  return (
    <Card>
      <CurrencyChips />
      <Divider />
      <ChipGroup
        title={t('settings.theme')}
        options={THEME_PREFERENCES}
        selectedOptions={[selectedTheme]}
        getLabel={theme => t(`settings.themes.${theme}`)}
        onPress={theme => dispatch(settingsChanged({ theme }))}
      />
    </Card>
  );
}
