import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, type NoticeProps } from '../../components/feedback/Notice';
import { repeatSearch } from '../../store/explore/explore.thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { describeFailure } from '../../utils/failure.utils';

export function SearchErrorNotice({ style }: Pick<NoticeProps, 'style'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const error = useAppSelector(state => state.map.searchError);
  // The offline banner already explains a search that had no connection.
  if (error === null || error.code === 'offline') return null;
  const retry = { label: t('common.retry'), onPress: () => dispatch(repeatSearch()) };
  return <Notice message={describeFailure(error, t)} action={retry} style={style} />;
}
