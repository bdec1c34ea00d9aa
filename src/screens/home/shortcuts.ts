import type {Role} from '../../api/types';
import {
  createDirectoryRoute,
  DIRECTORY_APPEARANCE,
  type DirectoryName,
} from '../../containers/directories';
import type {TabScreenProps} from '../../navigation/types';
import type {Appearance} from '../../theme/appearance';

interface Shortcut extends Appearance {
  openScreen: (navigation: TabScreenProps<'Home'>['navigation']) => void;
}

function createDirectoryShortcut(name: DirectoryName): Shortcut {
  return {
    ...DIRECTORY_APPEARANCE[name],
    openScreen: navigation => navigation.navigate('Tabs', createDirectoryRoute(name)),
  };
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
  tvet: createDirectoryShortcut('tvet'),
  postgraduate: createDirectoryShortcut('postgraduate'),
  abroad: createDirectoryShortcut('abroad'),
  mba: createDirectoryShortcut('mba'),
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
