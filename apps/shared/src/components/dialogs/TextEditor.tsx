import type { TextField as TextFieldName } from '@nightpin/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTextError } from '../../hooks/useTextError';
import { useWrite, type WriteThunk } from '../../hooks/useWrite';
import { TextField } from '../TextField';
import { DialogActions } from './DialogActions';

interface TextEditorProps {
  field: TextFieldName;
  label: string;
  initialText: string;
  createThunk: (text: string) => WriteThunk;
  onClose: () => void;
}

/** Dialog content that edits one text and saves it. */
export function TextEditor({
  field,
  label,
  initialText,
  createThunk,
  onClose,
}: TextEditorProps): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const [text, setText] = useState(initialText);
  const lengthError = useTextError(field, text);

  function saveText(): void {
    if (lengthError === null) void write.run(createThunk(text), onClose);
  }

  return (
    <>
      <TextField
        autoFocus
        multiline={field !== 'displayName'}
        label={label}
        countsAs={field}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveText}
        error={lengthError}
      />
      <DialogActions
        write={write}
        confirmLabel={t('common.save')}
        onConfirm={saveText}
        onCancel={onClose}
      />
    </>
  );
}
