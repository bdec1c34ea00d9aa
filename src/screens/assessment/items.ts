import type {IconName} from '../../theme/appearance';

export type ItemKind = 'interest' | 'strength' | 'aspiration';

/** The index of an item sets its code (`getItemCode`) and identifies its stored answer. */
export const ASSESSMENT_ITEMS = [
  {name: 'solarPanel', kind: 'interest', icon: 'solar-power-variant'},
  {name: 'riverWater', kind: 'interest', icon: 'flask'},
  {name: 'mural', kind: 'interest', icon: 'brush'},
  {name: 'homeworkClub', kind: 'interest', icon: 'book-open-variant'},
  {name: 'foodStall', kind: 'interest', icon: 'storefront'},
  {name: 'stokvel', kind: 'interest', icon: 'notebook-edit'},
  {name: 'bakkie', kind: 'interest', icon: 'car-wrench'},
  {name: 'fossil', kind: 'interest', icon: 'bone'},
  {name: 'amapiano', kind: 'interest', icon: 'headphones'},
  {name: 'clinic', kind: 'interest', icon: 'hospital-box'},
  {name: 'election', kind: 'interest', icon: 'bullhorn'},
  {name: 'fixtures', kind: 'interest', icon: 'calendar-check'},
  {name: 'foodGarden', kind: 'interest', icon: 'sprout'},
  {name: 'drought', kind: 'interest', icon: 'weather-pouring'},
  {name: 'outfit', kind: 'interest', icon: 'hanger'},
  {name: 'newcomer', kind: 'interest', icon: 'account-heart'},
  {name: 'sponsor', kind: 'interest', icon: 'handshake'},
  {name: 'ballots', kind: 'interest', icon: 'vote'},
  {name: 'fixing', kind: 'strength', icon: 'tools'},
  {name: 'puzzling', kind: 'strength', icon: 'puzzle'},
  {name: 'imagining', kind: 'strength', icon: 'lightbulb-on'},
  {name: 'listening', kind: 'strength', icon: 'ear-hearing'},
  {name: 'directing', kind: 'strength', icon: 'account-group'},
  {name: 'checking', kind: 'strength', icon: 'text-box-search'},
  {name: 'outdoors', kind: 'aspiration', icon: 'hard-hat'},
  {name: 'discovery', kind: 'aspiration', icon: 'telescope'},
  {name: 'originality', kind: 'aspiration', icon: 'palette'},
  {name: 'caring', kind: 'aspiration', icon: 'hand-heart'},
  {name: 'employer', kind: 'aspiration', icon: 'rocket-launch'},
  {name: 'reliability', kind: 'aspiration', icon: 'clipboard-check'},
] as const satisfies {name: string; kind: ItemKind; icon: IconName}[];
