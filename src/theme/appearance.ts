// The one icon and colour that each catalogue value has on every screen.
import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';

import type {ResourceTopic, Role, StudyField} from '../api/types';
import type {Tone} from './tokens';

export type IconName = MaterialDesignIconsIconName;

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const FIELD_APPEARANCE: Record<StudyField, Appearance> = {
  agriculture: {icon: 'sprout', tone: 'success'},
  arts_design: {icon: 'palette', tone: 'rose'},
  built_environment: {icon: 'home-city', tone: 'warning'},
  business: {icon: 'briefcase', tone: 'info'},
  education: {icon: 'human-male-board', tone: 'primary'},
  engineering: {icon: 'bridge', tone: 'warning'},
  finance: {icon: 'finance', tone: 'success'},
  health: {icon: 'heart-pulse', tone: 'rose'},
  hospitality_tourism: {icon: 'silverware-fork-knife', tone: 'warning'},
  humanities: {icon: 'book-open-variant', tone: 'violet'},
  information_technology: {icon: 'laptop', tone: 'info'},
  law: {icon: 'scale-balance', tone: 'info'},
  media: {icon: 'movie-open', tone: 'violet'},
  public_service: {icon: 'shield-account', tone: 'primary'},
  science: {icon: 'flask', tone: 'success'},
  social_services: {icon: 'hand-heart', tone: 'rose'},
  sport: {icon: 'run', tone: 'primary'},
  trades: {icon: 'tools', tone: 'violet'},
  transport_logistics: {icon: 'truck', tone: 'primary'},
};

export const ROLE_APPEARANCE: Record<Role, Appearance> = {
  learner: {icon: 'school', tone: 'primary'},
  parent: {icon: 'human-male-female-child', tone: 'rose'},
  teacher: {icon: 'human-male-board', tone: 'warning'},
  graduate: {icon: 'certificate', tone: 'violet'},
  professional: {icon: 'briefcase', tone: 'info'},
};

export const TOPIC_APPEARANCE: Record<ResourceTopic, Appearance> = {
  subjects: {icon: 'sign-direction', tone: 'warning'},
  matric: {icon: 'school', tone: 'primary'},
  gapYear: {icon: 'bag-personal', tone: 'rose'},
  tvet: {icon: 'tools', tone: 'violet'},
  abroad: {icon: 'airplane', tone: 'info'},
  careerChange: {icon: 'swap-horizontal-bold', tone: 'success'},
};

export const STUDY_FIELDS = Object.keys(FIELD_APPEARANCE) as StudyField[];
export const ROLES = Object.keys(ROLE_APPEARANCE) as Role[];
export const RESOURCE_TOPICS = Object.keys(TOPIC_APPEARANCE) as ResourceTopic[];

/** Returns the colour of a deadline that is `daysLeft` days away; negative means overdue. */
export function getDeadlineTone(daysLeft: number): Tone {
  if (daysLeft <= 7) {
    return 'danger';
  }
  return daysLeft <= 30 ? 'warning' : 'primary';
}
