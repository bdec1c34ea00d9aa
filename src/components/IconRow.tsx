import type {ComponentProps, ReactNode} from 'react';

import type {Appearance} from '../theme/appearance';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';

type IconRowProps = Appearance & Omit<ComponentProps<typeof ListRow>, 'leading'>;

export function IconRow({icon, tone, ...rowProps}: IconRowProps): ReactNode {
  return <ListRow {...rowProps} leading={<IconTile icon={icon} tone={tone} size={36} />} />;
}
