import {fireEventAsync, screen} from '@testing-library/react-native';

import {enterText, pressButton} from './userActions';

export const SEARCH_LABEL = 'Search careers, courses, bursaries';

export async function searchFromHome(query: string) {
  await pressButton(SEARCH_LABEL);
  await enterText(SEARCH_LABEL, query);
}

export async function pressCard(title: string) {
  await fireEventAsync.press(await screen.findByText(title));
}

export async function openSearchResult(title: string) {
  await searchFromHome(title);
  await pressCard(title);
}

/** Returns the visible texts that match `pattern`, in render order. */
export function listTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map(element => element.props.children);
}
