import type { Author } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { formatDate } from '../../utils/format.utils';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Column } from '../Column';
import { NameText } from '../NameText';
import { Row } from '../Row';
import { Tag } from '../Tag';

interface BylineProps {
  content: { author: Author; status: string; createdAt: string; editedAt?: string | null };
  /** An action at the end of the line. */
  children?: ReactNode;
}

/** The author over the date. Hidden content, which only its author and moderators see, says so. */
export function Byline({ content, children }: BylineProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const date = formatDate(content.createdAt);
  return (
    <Row gap="md">
      {!hasLargeText && <Avatar author={content.author} />}
      <Column fills>
        <NameText variant="label">{content.author.displayName}</NameText>
        <Row wraps>
          <AppText variant="meta" color="muted">
            {content.editedAt ? t('community.editedDate', { date }) : date}
          </AppText>
          {content.status === 'hidden' && (
            <Tag tone="error" icon="hidden" label={t('community.status.hidden')} />
          )}
        </Row>
      </Column>
      {children}
    </Row>
  );
}
