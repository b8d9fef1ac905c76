import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { searchArea } from '../../store/explore/explore.thunks';
import { selectDestination } from '../../store/explore/results.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Widens a city that was opened at its centre to all of its hotels. */
export function WholeAreaButton({ variant }: { variant: 'floating' | 'outlined' }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const destination = useAppSelector(selectDestination);
  if (!destination?.wholeArea) return null;
  const { bbox, hotelCount } = destination.wholeArea;
  return (
    <Button
      variant={variant}
      label={t('explore.showWholeArea', { count: hotelCount, name: destination.name })}
      onPress={() => dispatch(searchArea(bbox, { ...destination, bbox, wholeArea: null }))}
    />
  );
}
