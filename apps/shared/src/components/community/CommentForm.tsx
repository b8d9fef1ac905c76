import { nanoid } from '@reduxjs/toolkit';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useTextError } from '../../hooks/useTextError';
import { useWrite } from '../../hooks/useWrite';
import { changeContent } from '../../store/queries/changeContent';
import { Button } from '../Button';
import { TextField } from '../TextField';

export function CommentForm({ reviewId }: { reviewId: string }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const runAsMember = useMemberAction();
  const [body, setBody] = useState('');
  const lengthError = useTextError('commentBody', body);
  const lastAttempt = useRef<{ body: string; uploadId: string } | null>(null);

  function resetForm(): void {
    lastAttempt.current = null;
    setBody('');
  }

  function postComment(): void {
    // A retry of the same text has the same `uploadId`, so a lost reply cannot store it twice.
    const uploadId = lastAttempt.current?.body === body ? lastAttempt.current.uploadId : nanoid();
    lastAttempt.current = { body, uploadId };
    void write.run(
      changeContent(api => api.createComment(reviewId, body, uploadId)),
      resetForm,
    );
  }

  return (
    <>
      <TextField
        multiline
        label={t('comment.label')}
        countsAs="commentBody"
        value={body}
        onChangeText={setBody}
        readOnly={write.isBusy}
        error={write.errorMessage ?? (body.trim() === '' ? null : lengthError)}
      />
      <Button
        variant="outlined"
        label={t('comment.post')}
        isBusy={write.isBusy}
        disabled={write.isDisabled || lengthError !== null}
        onPress={() => runAsMember(postComment)}
      />
    </>
  );
}
