import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberAction } from '../../../hooks/useMemberAction';
import type { Api } from '../../../services/api.types';
import { selectIsOffline } from '../../../store/connectivity.slice';
import { useAppSelector } from '../../../store/hooks';
import { changeContent } from '../../../store/queries/changeContent';
import { selectUserId } from '../../../store/session/session.slice';
import type { ActionRowProps } from '../../ActionRow';
import { Confirmation } from '../../dialogs/Confirmation';
import { Dialog } from '../../dialogs/Dialog';
import { Menu } from '../../dialogs/Menu';
import { TextEditor } from '../../dialogs/TextEditor';
import type { ContentEntry } from '../contentEntry';
import { ReportForm } from './ReportForm';

type Step = 'menu' | 'edit' | 'delete' | 'report' | 'block';

const DELETE_CALLS = {
  review: 'deleteReview',
  photo: 'deletePhoto',
  comment: 'deleteComment',
} as const satisfies Record<string, keyof Api>;

interface ContentActions {
  /** Edit and Delete for the author; Report and Block for anyone else. */
  actions: ActionRowProps[];
  openMenu: () => void;
  dialog: ReactNode;
}

function ContentEditor({
  entry,
  onClose,
}: {
  entry: ContentEntry;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { id } = entry.content;
  return entry.itemType === 'photo' ? (
    <TextEditor
      field="caption"
      label={t('photo.caption')}
      initialText={entry.content.caption ?? ''}
      createThunk={text => changeContent(api => api.updatePhoto(id, text))}
      onClose={onClose}
    />
  ) : (
    <TextEditor
      field="commentBody"
      label={t('comment.label')}
      initialText={entry.content.body}
      createThunk={text => changeContent(api => api.updateComment(id, text))}
      onClose={onClose}
    />
  );
}

export function useContentActions(entry: ContentEntry): ContentActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const disabled = useAppSelector(selectIsOffline);
  const [step, setStep] = useState<Step | null>(null);
  const { itemType, content } = entry;
  const isOwn = useAppSelector(selectUserId) === content.authorId;
  const names = { item: t(`community.item.${itemType}`), name: content.author.displayName };
  const closeDialog = (): void => setStep(null);

  function startEditing(): void {
    if (entry.itemType !== 'review') return setStep('edit');
    closeDialog();
    navigation.navigate('WriteReview', {
      targetType: entry.content.targetType,
      targetId: entry.content.targetId,
    });
  }

  const actions: ActionRowProps[] = isOwn
    ? [
        { disabled, icon: 'edit', label: t('common.edit'), onPress: startEditing },
        {
          disabled,
          icon: 'delete',
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => setStep('delete'),
        },
      ]
    : [
        {
          disabled,
          icon: 'report',
          label: t('report.action'),
          onPress: () => runAsMember(() => setStep('report')),
        },
        {
          disabled,
          icon: 'block',
          label: t('block.actionFor', names),
          onPress: () => runAsMember(() => setStep('block')),
        },
      ];

  function renderStep(currentStep: Step): ReactNode {
    switch (currentStep) {
      case 'menu':
        return <Menu actions={actions} onClose={closeDialog} />;
      case 'edit':
        return <ContentEditor entry={entry} onClose={closeDialog} />;
      case 'report':
        return <ReportForm itemType={itemType} itemId={content.id} onClose={closeDialog} />;
      case 'delete':
        return (
          <Confirmation
            message={t('community.deleteWarning')}
            confirmLabel={t('common.delete')}
            thunk={changeContent(api => api[DELETE_CALLS[itemType]](content.id))}
            onClose={closeDialog}
          />
        );
      case 'block':
        return (
          <Confirmation
            message={t('block.explanation')}
            confirmLabel={t('block.action')}
            thunk={changeContent(api => api.blockMember(content.authorId))}
            onClose={closeDialog}
          />
        );
    }
  }

  const dialog = step !== null && (
    <Dialog
      title={t(`community.dialog.${step}`, names)}
      closesOnBackdrop={step !== 'edit' && step !== 'report'}
      onClose={closeDialog}
    >
      {renderStep(step)}
    </Dialog>
  );
  return { actions, openMenu: () => setStep('menu'), dialog };
}
