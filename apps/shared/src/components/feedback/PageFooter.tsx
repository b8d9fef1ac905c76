import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedItems } from '../../hooks/usePagedItems';
import { describeFailure } from '../../utils/failure.utils';
import { Button } from '../Button';
import { Column } from '../Column';
import { Spinner } from '../Spinner';
import { Notice } from './Notice';

/** The end of any paged list: loading, retry, more, or nothing. */
export function PageFooter({ paged }: { paged: PagedItems<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (paged.error) {
    const retry = {
      label: t('common.retry'),
      onPress: paged.hasMore ? paged.loadMore : paged.reload,
    };
    return <Notice message={describeFailure(paged.error, t)} action={retry} />;
  }
  if (!paged.hasLoaded) {
    return (
      <Column isPadded>
        <Spinner />
      </Column>
    );
  }
  return (
    paged.hasMore && (
      <Button
        variant="plain"
        label={t('common.showMore')}
        isBusy={paged.isLoadingMore}
        onPress={paged.loadMore}
      />
    )
  );
}
