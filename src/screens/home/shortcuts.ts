import type {Role} from '../../api/types';
import type {TabScreenProps} from '../../navigation/types';
import type {Appearance} from '../../theme/appearance';

interface Shortcut extends Appearance {
  openScreen: (navigation: TabScreenProps<'Home'>['navigation']) => void;
}

export const SHORTCUTS = {
  assessment: {
    icon: 'star-four-points',
    tone: 'violet',
    openScreen: navigation => navigation.navigate('Assessment'),
  },
  aps: {
    icon: 'calculator-variant',
    tone: 'primary',
    openScreen: navigation => navigation.navigate('ApsCalculator'),
  },
  subjectChoice: {
    icon: 'sign-direction',
    tone: 'warning',
    openScreen: navigation => navigation.navigate('SubjectChoice'),
  },
  advisor: {
    icon: 'message-text',
    tone: 'info',
    openScreen: navigation => navigation.navigate('Advisor'),
  },
  reflection: {
    icon: 'notebook-heart',
    tone: 'rose',
    openScreen: navigation => navigation.navigate('Reflection'),
  },
  guides: {
    icon: 'book-open-page-variant',
    tone: 'success',
    openScreen: navigation => navigation.navigate('Explore', {kind: 'resource'}),
  },
  tvet: {
    icon: 'tools',
    tone: 'warning',
    openScreen: navigation =>
      navigation.navigate('Explore', {kind: 'institution', institutionType: 'tvet'}),
  },
  postgraduate: {
    icon: 'certificate',
    tone: 'violet',
    openScreen: navigation =>
      navigation.navigate('Explore', {kind: 'course', qualType: 'postgraduate'}),
  },
  abroad: {
    icon: 'airplane',
    tone: 'info',
    openScreen: navigation =>
      navigation.navigate('Explore', {kind: 'institution', institutionType: 'abroad'}),
  },
  mba: {
    icon: 'briefcase',
    tone: 'warning',
    openScreen: navigation =>
      navigation.navigate('Explore', {kind: 'institution', institutionType: 'mbaSchool'}),
  },
} satisfies Record<string, Shortcut>;

export const SHORTCUT_NAMES_BY_ROLE: Record<Role, (keyof typeof SHORTCUTS)[]> = {
  learner: ['assessment', 'aps', 'subjectChoice', 'advisor', 'reflection', 'guides'],
  parent: ['aps', 'subjectChoice', 'guides', 'advisor', 'assessment', 'reflection'],
  teacher: ['subjectChoice', 'aps', 'guides', 'assessment', 'advisor', 'reflection'],
  graduate: [
    'postgraduate',
    'tvet',
    'abroad',
    'reflection',
    'assessment',
    'advisor',
    'guides',
    'mba',
    'aps',
  ],
  professional: [
    'mba',
    'abroad',
    'postgraduate',
    'reflection',
    'assessment',
    'advisor',
    'guides',
    'tvet',
    'aps',
  ],
};
