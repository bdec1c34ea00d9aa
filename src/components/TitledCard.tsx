import type {ReactNode} from 'react';

import {AppText} from './AppText';
import {Card} from './Card';

export function TitledCard({title, children}: {title: string; children: ReactNode}): ReactNode {
  return (
    <Card>
      <AppText role="heading" variant="subtitle">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
