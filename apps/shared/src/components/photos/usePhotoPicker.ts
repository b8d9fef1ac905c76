import { MAX_PHOTO_BYTES, PHOTO_MIME_TYPES } from '@nightpin/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnvironment } from '../../contexts/EnvironmentContext';
import type { PhotoSource, PickedPhoto } from '../../platform/platform.types';
import type { UploadFile } from '../../services/api.types';
import type { NoticeProps } from '../feedback/Notice';
import { preparePhoto } from './preparePhoto';

type PickProblem =
  `${PhotoSource}Denied` | `${PhotoSource}Unavailable` | 'wrongType' | 'tooLarge' | 'unreadable';

export interface PreparedPhoto {
  uri: string;
  file: UploadFile;
}

interface PhotoPickerState {
  /** Resolves to null if the user cancels or there is a problem. */
  pickPhoto: (source: PhotoSource) => Promise<PreparedPhoto | null>;
  isPreparing: boolean;
  problemNotice: NoticeProps | null;
}

function findFileProblem({ mimeType, byteSize }: PickedPhoto): PickProblem | null {
  if (mimeType !== null && !PHOTO_MIME_TYPES.includes(mimeType)) return 'wrongType';
  return byteSize !== null && byteSize > MAX_PHOTO_BYTES ? 'tooLarge' : null;
}

/** Picks or takes a photo, checks it, and resizes it for upload. */
export function usePhotoPicker(): PhotoPickerState {
  const { t } = useTranslation();
  const { photoPicker, openSystemSettings } = useEnvironment().platform;
  const [isPreparing, setIsPreparing] = useState(false);
  const [problem, setProblem] = useState<PickProblem | null>(null);

  async function prepareUpload(photo: PickedPhoto): Promise<PreparedPhoto | null> {
    setIsPreparing(true);
    try {
      const uri = await preparePhoto(photo.uri);
      return { uri, file: await photoPicker.createUploadFile(uri) };
    } catch {
      setProblem('unreadable');
      return null;
    } finally {
      setIsPreparing(false);
    }
  }

  async function pickPhoto(source: PhotoSource): Promise<PreparedPhoto | null> {
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'denied') setProblem(`${source}Denied`);
    if (result.status === 'unavailable') setProblem(`${source}Unavailable`);
    if (result.status !== 'picked') return null;
    const fileProblem = findFileProblem(result.photo);
    setProblem(fileProblem);
    return fileProblem ? null : prepareUpload(result.photo);
  }

  const offersSettings =
    (problem === 'cameraDenied' || problem === 'libraryDenied') && openSystemSettings !== null;
  const problemNotice = problem && {
    message: t(`photo.problems.${problem}`),
    action: offersSettings
      ? { label: t('common.openSettings'), onPress: openSystemSettings }
      : undefined,
  };
  return { pickPhoto, isPreparing, problemNotice };
}
