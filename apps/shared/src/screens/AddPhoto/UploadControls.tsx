import type { Target } from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Notice } from '../../components/feedback/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useToast } from '../../contexts/ToastContext';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useWrite } from '../../hooks/useWrite';
import type { UploadFile } from '../../services/api.types';
import { changeContent } from '../../store/queries/changeContent';

interface UploadControlsProps {
  target: Target;
  /** Undefined until the form can be sent. */
  file: UploadFile | undefined;
  caption: string;
}

/** Uploads one photo. Every attempt has the same `uploadId`, so a retry cannot add it twice. */
export function UploadControls({
  target: { targetType, targetId },
  file,
  caption,
}: UploadControlsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useWrite();
  const showToast = useToast();
  const runAsMember = useMemberAction();
  const [uploadId] = useState(nanoid);
  const [fraction, setFraction] = useState(0);
  const controller = useRef<AbortController | null>(null);
  const isMounted = useRef(false);
  const percent = Math.floor(fraction * 100);
  const isSaving = fraction >= 1;

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      controller.current?.abort();
    };
  }, []);

  function trackProgress(sentFraction: number): void {
    setFraction(sentFraction);
    // The server publishes a complete upload even if its request is aborted.
    if (sentFraction >= 1) controller.current = null;
  }

  function uploadPhoto(): void {
    if (file === undefined) return;
    controller.current = new AbortController();
    const options = { signal: controller.current.signal, onProgress: trackProgress };
    setFraction(0);
    void write.run(
      changeContent(api =>
        api.uploadPhoto({ targetType, targetId, caption, uploadId }, file, options),
      ),
      () => {
        showToast({ message: t('photo.added') });
        // Choosing another photo unmounts these controls, and the form must stay open for it.
        if (isMounted.current && navigation.isFocused()) navigation.goBack();
      },
    );
  }

  if (write.isBusy) {
    return (
      <Column gap="md">
        <AppText variant="label">
          {isSaving ? t('photo.saving') : t('photo.uploadingPercent', { percent })}
        </AppText>
        <ProgressBar
          accessible
          role="progressbar"
          aria-label={t('photo.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          fraction={fraction}
          color="accentFill"
        />
        <Button
          variant="outlined"
          label={t('common.cancel')}
          disabled={isSaving}
          onPress={() => controller.current?.abort()}
        />
      </Column>
    );
  }
  return (
    <Column gap="md">
      {write.errorMessage !== null && <Notice message={write.errorMessage} />}
      <Button
        label={t(write.errorMessage === null ? 'photo.upload' : 'common.retry')}
        disabled={file === undefined || write.isDisabled}
        onPress={() => runAsMember(uploadPhoto)}
      />
    </Column>
  );
}
