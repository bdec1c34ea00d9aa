import type {TFunction} from 'i18next';

import type {InterestCode} from '../../api/types';
import {formatList} from '../../i18n/format';
import type {Appearance} from '../../theme/appearance';

export const INTEREST_APPEARANCE: Record<InterestCode, Appearance> = {
  R: {icon: 'hammer-wrench', tone: 'warning'},
  I: {icon: 'microscope', tone: 'info'},
  A: {icon: 'palette', tone: 'violet'},
  S: {icon: 'hand-heart', tone: 'rose'},
  E: {icon: 'bullhorn', tone: 'success'},
  C: {icon: 'clipboard-check', tone: 'primary'},
};

/** "Investigating, Building and Organising" */
export function formatInterests(codes: InterestCode[], t: TFunction): string {
  const names = codes.map(code => t(`assessment.interests.${code}.name`));
  return formatList(names, 'and', t);
}
