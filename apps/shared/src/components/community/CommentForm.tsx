import { type ReactNode, useState } from 'react';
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

  function postComment(): void {
    void write.run(
      changeContent(api => api.createComment(reviewId, body)),
      () => setBody(''),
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
