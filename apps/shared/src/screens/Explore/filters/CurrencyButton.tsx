import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CurrencyChips } from '../../../components/CurrencyChips';
import { Dialog } from '../../../components/dialogs/Dialog';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrency } from '../../../store/settings.slice';

export const CurrencyButton = memo(function CurrencyButton() {
  const { t } = useTranslation();
  const currency = useAppSelector(selectCurrency);
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  return (
    <>
      <Touchable
        aria-label={t('settings.changeCurrency', { currency })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="chip" color="accent">
          {currency}
        </AppText>
        <Icon name="expand" size={11} color="accent" />
      </Touchable>
      {isOpen && (
        <Dialog title={t('filter.prices')} onClose={closeDialog}>
          <CurrencyChips onChange={closeDialog} />
          <Button variant="outlined" label={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 2, marginRight: 'auto' },
});
