import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useExplainLocationFailure } from '../../../hooks/useExplainLocationFailure';
import { useMapFrame } from '../../../hooks/useMapFrame';
import { searchAroundUser } from '../../../store/explore/explore.thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectLocationStatus } from '../../../store/location.slice';

export function LocateButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { aspect } = useMapFrame();
  const explainFailure = useExplainLocationFailure();
  const isLocating = useAppSelector(selectLocationStatus) === 'locating';
  return (
    <IconButton
      floats
      icon="locate"
      label={t('location.showMine')}
      isBusy={isLocating}
      onPress={() => dispatch(searchAroundUser(aspect)).then(explainFailure)}
    />
  );
}
