import type {ReactNode} from 'react';

import type {Appearance} from '../theme/appearance';
import {Icon} from './Icon';
import {Tile} from './Tile';

export function IconTile({icon, tone, size = 44}: Appearance & {size?: number}): ReactNode {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.55)} />
    </Tile>
  );
}
