import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberList } from '../../components/community/MemberList';
import { EmptyState } from '../../components/feedback/EmptyState';
import { MembersOnly } from '../../components/MembersOnly';
import { Screen } from '../../components/Screen';
import { usePagedItems } from '../../hooks/usePagedItems';
import { changeContent } from '../../store/queries/changeContent';
import { useListBlockedMembersInfiniteQuery } from '../../store/queries/community.queries';

function BlockedMembers({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const members = usePagedItems(useListBlockedMembersInfiniteQuery({ userId }));
  return (
    <Screen>
      <MemberList
        members={members}
        actionLabel={t('block.undo')}
        createThunk={memberId => changeContent(api => api.unblockMember(memberId))}
        emptyState={<EmptyState icon="block" title={t('block.none')} hint={t('block.noneHint')} />}
      />
    </Screen>
  );
}

export function BlockedMembersScreen(): ReactNode {
  return <MembersOnly>{user => <BlockedMembers userId={user.id} />}</MembersOnly>;
}
