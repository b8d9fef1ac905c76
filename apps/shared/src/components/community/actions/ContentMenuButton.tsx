import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../IconButton';
import type { ContentEntry } from '../contentEntry';
import { useContentActions } from './useContentActions';

export function ContentMenuButton({ entry }: { entry: ContentEntry }): ReactNode {
  const { t } = useTranslation();
  const { openMenu, dialog } = useContentActions(entry);
  const label = t('community.dialog.menu', {
    item: t(`community.item.${entry.itemType}`),
    name: entry.content.author.displayName,
  });
  return (
    <>
      <IconButton icon="more" color="muted" label={label} onPress={openMenu} />
      {dialog}
    </>
  );
}
