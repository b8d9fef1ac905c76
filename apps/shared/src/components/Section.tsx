import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap={action ? 'xs' : 'md'}>
      <Row spreads wraps>
        <AppText variant="section" headingLevel={2}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}
