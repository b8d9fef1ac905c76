import type { ItemType } from '@nightpin/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACING } from '../../../constants/layout.constants';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useToast } from '../../../contexts/ToastContext';
import { useTextError } from '../../../hooks/useTextError';
import { useWrite } from '../../../hooks/useWrite';
import { changeContent } from '../../../store/queries/changeContent';
import { AppText } from '../../AppText';
import { Column } from '../../Column';
import { DialogActions } from '../../dialogs/DialogActions';
import { Icon } from '../../Icon';
import { Row } from '../../Row';
import { TextField } from '../../TextField';
import { Touchable } from '../../Touchable';

const REASONS = ['spam', 'offensive', 'misleading', 'privacy', 'other'] as const;

interface ReportFormProps {
  itemType: ItemType;
  itemId: string;
  onClose: () => void;
}

export function ReportForm({ itemType, itemId, onClose }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const write = useWrite();
  const showToast = useToast();
  const [choice, setChoice] = useState<(typeof REASONS)[number]>('spam');
  const [details, setDetails] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const reason = choice === 'other' ? details : t(`report.reasons.${choice}`);
  const reasonError = useTextError('reportReason', reason);

  function sendReport(): void {
    setWasSubmitted(true);
    if (reasonError !== null) return;
    void write.run(
      changeContent(api => api.createReport({ itemType, itemId, reason })),
      () => {
        showToast({ message: t('report.sent') });
        onClose();
      },
    );
  }

  return (
    <>
      <Column gap="sm" role="radiogroup" aria-label={t('report.reason')}>
        {REASONS.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === choice}
            onPress={() => setChoice(option)}
            style={[styles.option, option === choice && styles.chosen]}
          >
            <Row gap="md">
              <Icon
                name={option === choice ? 'checked' : 'circle'}
                size={20}
                color={option === choice ? 'accent' : 'muted'}
              />
              <AppText>{t(`report.reasons.${option}`)}</AppText>
            </Row>
          </Touchable>
        ))}
      </Column>
      {choice === 'other' && (
        <TextField
          multiline
          label={t('report.details')}
          countsAs="reportReason"
          value={details}
          onChangeText={setDetails}
          error={wasSubmitted ? reasonError : null}
        />
      )}
      <DialogActions
        write={write}
        confirmLabel={t('report.send')}
        onConfirm={sendReport}
        onCancel={onClose}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
