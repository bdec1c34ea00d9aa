// The directories that Home and the reflection link to.
import type {NavigatorScreenParams} from '@react-navigation/native';

import type {TabParamList} from '../navigation/types';
import type {Appearance} from '../theme/appearance';

export const DIRECTORY_APPEARANCE = {
  careers: {icon: 'compass', tone: 'violet'},
  courses: {icon: 'school', tone: 'primary'},
  tvet: {icon: 'tools', tone: 'warning'},
  postgraduate: {icon: 'certificate', tone: 'violet'},
  abroad: {icon: 'airplane', tone: 'info'},
  mba: {icon: 'briefcase', tone: 'warning'},
  funding: {icon: 'hand-coin', tone: 'success'},
} satisfies Record<string, Appearance>;

export type DirectoryName = keyof typeof DIRECTORY_APPEARANCE;

/** Returns new objects on each call, because a tab ignores parameters that it has already applied. */
export function createDirectoryRoute(name: DirectoryName): NavigatorScreenParams<TabParamList> {
  switch (name) {
    case 'careers':
      return {screen: 'Explore', params: {kind: 'career'}};
    case 'courses':
      return {screen: 'Explore', params: {kind: 'course'}};
    case 'tvet':
    case 'abroad':
      return {screen: 'Explore', params: {kind: 'institution', institutionType: name}};
    case 'postgraduate':
      return {screen: 'Explore', params: {kind: 'course', qualType: 'postgraduate'}};
    case 'mba':
      return {screen: 'Explore', params: {kind: 'institution', institutionType: 'mbaSchool'}};
    case 'funding':
      // Empty parameters clear the tab's previous search and filters.
      return {screen: 'Funding', params: {}};
  }
}
