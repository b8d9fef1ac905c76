import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberList } from '../../components/community/MemberList';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { usePagedItems } from '../../hooks/usePagedItems';
import { changeContent } from '../../store/queries/changeContent';
import {
  useListModerationQueueInfiniteQuery,
  useListSuspendedMembersInfiniteQuery,
} from '../../store/queries/community.queries';
import { ReportedItemCard } from './ReportedItemCard';

const TAB_KEYS = ['queue', 'suspended'] as const;

function ReportQueue(): ReactNode {
  const { t } = useTranslation();
  const query = useListModerationQueueInfiniteQuery(undefined);
  const entries = usePagedItems(query);
  const { refetch } = query;
  // The tab stays mounted, and reports arrive while the moderator is elsewhere.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return (
    <PagedList
      paged={entries}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => <ReportedItemCard key={item.id} entry={item} />}
      ItemSeparatorComponent={null}
      emptyState={
        <EmptyState icon="check" title={t('moderation.empty')} hint={t('moderation.emptyHint')} />
      }
    />
  );
}

function SuspendedMembers(): ReactNode {
  const { t } = useTranslation();
  const members = usePagedItems(useListSuspendedMembersInfiniteQuery(undefined));
  return (
    <MemberList
      members={members}
      actionLabel={t('moderation.reinstate')}
      createThunk={userId => changeContent(api => api.reinstateMember(userId))}
      emptyState={<EmptyState icon="moderation" title={t('moderation.noneSuspended')} />}
    />
  );
}

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TAB_KEYS)[number]>('queue');
  return (
    <Screen title={t('moderation.title')}>
      <UnderlineTabs
        tabs={TAB_KEYS.map(key => ({ key, label: t(`moderation.tabs.${key}`) }))}
        selectedKey={tab}
        onSelect={setTab}
      />
      {tab === 'queue' ? <ReportQueue /> : <SuspendedMembers />}
    </Screen>
  );
}
