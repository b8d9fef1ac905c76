import type { Author } from '@nightpin/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createTextColumnStyle } from '../../constants/typography.constants';
import type { PagedItems } from '../../hooks/usePagedItems';
import { useWrite, type WriteThunk } from '../../hooks/useWrite';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Column } from '../Column';
import { Notice } from '../feedback/Notice';
import { NameText } from '../NameText';
import { PagedList } from '../PagedList';
import { Row } from '../Row';

interface MemberAction {
  actionLabel: string;
  createThunk: (userId: string) => WriteThunk;
}

interface MemberListProps extends MemberAction {
  members: PagedItems<Author>;
  emptyState: ReactElement;
}

function MemberRow({
  member,
  actionLabel,
  createThunk,
}: MemberAction & { member: Author }): ReactNode {
  const write = useWrite();
  return (
    <Column isPadded gap="sm">
      <Row wraps gap="md">
        <Avatar author={member} />
        <Column style={styles.name}>
          <NameText variant="rowTitle">{member.displayName}</NameText>
        </Column>
        <Button
          variant="plain"
          label={actionLabel}
          isBusy={write.isBusy}
          disabled={write.isDisabled}
          onPress={() => write.run(createThunk(member.id))}
          style={styles.action}
        />
      </Row>
      {write.errorMessage !== null && <Notice message={write.errorMessage} />}
    </Column>
  );
}

/** Blocked or suspended members, each with the button that undoes it. */
export function MemberList({ members, emptyState, ...action }: MemberListProps): ReactNode {
  return (
    <PagedList
      paged={members}
      keyExtractor={member => member.id}
      renderItem={({ item }) => <MemberRow key={item.id} member={item} {...action} />}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  name: createTextColumnStyle(115),
  action: { marginLeft: 'auto' },
});
