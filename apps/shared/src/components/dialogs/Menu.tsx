import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionRow, type ActionRowProps } from '../ActionRow';
import { Button } from '../Button';

/** Dialog content that offers a choice of actions. */
export function Menu({
  actions,
  onClose,
}: {
  actions: ActionRowProps[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View>
        {actions.map(action => (
          <ActionRow key={action.label} {...action} />
        ))}
      </View>
      <Button variant="outlined" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}
