import type { ModerationEntry } from '@nightpin/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { toContentEntry } from '../../components/community/contentEntry';
import { ContentItemView } from '../../components/community/ContentItemView';
import { Confirmation } from '../../components/dialogs/Confirmation';
import { Dialog } from '../../components/dialogs/Dialog';
import { Notice } from '../../components/feedback/Notice';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { RADIUS, SPACING } from '../../constants/layout.constants';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { useToast } from '../../contexts/ToastContext';
import { useWrite } from '../../hooks/useWrite';
import { useAppDispatch } from '../../store/hooks';
import { changeContent } from '../../store/queries/changeContent';
import { describeFailure } from '../../utils/failure.utils';
import { formatDate } from '../../utils/format.utils';

type Decision = 'dismissReports' | 'hideReportedItem';

export function ReportedItemCard({ entry }: { entry: ModerationEntry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const write = useWrite();
  const [latestDecision, setLatestDecision] = useState<Decision | null>(null);
  const [isSuspending, setIsSuspending] = useState(false);
  const { author, status } = toContentEntry(entry.item).content;
  const tone = status === 'hidden' ? 'error' : 'warning';
  const isLocked = write.isDisabled || write.isBusy;
  const suspendLabel = t('moderation.suspendMember', { name: author.displayName });
  const closeDialog = (): void => setIsSuspending(false);

  // The card has left the queue by now, so a failure is shown in a toast.
  async function undoDecision(): Promise<void> {
    const { id, reportCount, firstReportedAt } = entry;
    const { error } = await dispatch(
      changeContent(api => api.reopenReports(id, { reportCount, firstReportedAt })),
    );
    if (error) {
      showToast({
        message: describeFailure(error, t),
        action: { label: t('common.retry'), onPress: undoDecision },
      });
    }
  }

  function offerUndo(decision: Decision): void {
    showToast({
      message: t(`moderation.outcomes.${decision}`),
      action: { label: t('common.undo'), onPress: undoDecision },
    });
  }

  function getDecisionProps(decision: Decision): {
    isBusy: boolean;
    disabled: boolean;
    onPress: () => void;
  } {
    const isBusy = write.isBusy && decision === latestDecision;
    return {
      isBusy,
      disabled: isLocked && !isBusy,
      onPress() {
        setLatestDecision(decision);
        void write.run(
          changeContent(api => api[decision](entry.id)),
          () => offerUndo(decision),
        );
      },
    };
  }

  const authorAction = !entry.authorSuspended && (
    <IconButton
      icon="block"
      color="error"
      label={suspendLabel}
      disabled={isLocked}
      onPress={() => setIsSuspending(true)}
    />
  );

  return (
    <Card testID="reported-item" style={[styles.card, { borderLeftColor: colors[tone] }]}>
      <Column>
        <Row spreads wraps>
          <Tag
            tone={tone}
            icon="report"
            label={t('moderation.reportCount', { count: entry.reportCount })}
          />
          <AppText variant="caption" color="muted">
            {t('moderation.since', { date: formatDate(entry.firstReportedAt) })}
          </AppText>
        </Row>
        <ContentItemView item={entry.item} action={authorAction} />
      </Column>
      <Column gap="xs" style={styles.reasons}>
        {[...new Set(entry.reasons)].map(reason => (
          <Row key={reason}>
            <Icon name="report" size={13} color="muted" />
            <AppText variant="meta">{reason}</AppText>
          </Row>
        ))}
      </Column>
      {entry.authorSuspended && (
        <Notice tone="warning" icon="block" message={t('moderation.authorSuspended')} />
      )}
      {write.errorMessage !== null && <Notice message={write.errorMessage} />}
      <ButtonRow>
        <Button
          fills
          variant="outlined"
          label={t('moderation.dismiss')}
          {...getDecisionProps('dismissReports')}
        />
        <Button
          fills
          variant="danger"
          label={t('moderation.hide')}
          {...getDecisionProps('hideReportedItem')}
        />
      </ButtonRow>
      {isSuspending && (
        <Dialog title={suspendLabel} onClose={closeDialog}>
          <Confirmation
            message={t('moderation.suspendWarning')}
            confirmLabel={t('moderation.suspend')}
            thunk={changeContent(api => api.suspendMember(author.id))}
            onClose={closeDialog}
          />
        </Dialog>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm, borderLeftWidth: 4 },
  reasons: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.divider },
}));
