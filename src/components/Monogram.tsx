import type {ReactNode} from 'react';

import type {Institution} from '../api/types';
import type {Tone} from '../theme';
import {AppText} from './AppText';
import {Tile} from './Tile';

const MONOGRAM_TONES: Tone[] = ['info', 'warning', 'rose', 'violet', 'success'];
const MAX_SHORT_NAME_LENGTH = 5;

type NamedInstitution = Pick<Institution, 'name' | 'shortName'>;

function getMonogramText({name, shortName}: NamedInstitution): string {
  if (shortName !== null && shortName.length <= MAX_SHORT_NAME_LENGTH) {
    return shortName;
  }
  return (name.match(/[A-Z]/g) ?? [name.charAt(0)]).slice(0, 3).join('');
}

export function Monogram({
  institution,
  size,
}: {
  institution: NamedInstitution;
  size?: number;
}): ReactNode {
  const tone = MONOGRAM_TONES[institution.name.length % MONOGRAM_TONES.length] ?? 'info';
  return (
    <Tile tone={tone} size={size}>
      <AppText aria-hidden variant="captionStrong" tone={tone} allowFontScaling={false}>
        {getMonogramText(institution)}
      </AppText>
    </Tile>
  );
}
