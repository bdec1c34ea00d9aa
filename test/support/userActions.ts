// What a user does on a screen. Each action first waits for its control to appear.
import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {AppState, RefreshControl, type AppStateStatus} from 'react-native';

import {DATE_PICKER_LABEL} from '../fakes/fakeComponents';
import type {TestContext} from './renderApp';

type Name = string | RegExp;

async function pressRole(role: 'button' | 'tab' | 'radio' | 'checkbox', name: Name) {
  await fireEventAsync.press(await screen.findByRole(role, {name}));
}

export const pressButton = (name: Name) => pressRole('button', name);
export const pressCheckbox = (name: Name) => pressRole('checkbox', name);
export const selectOption = (name: Name) => pressRole('radio', name);
export const openTab = (name: Name) => pressRole('tab', name);

export async function setSwitch(name: Name, value: boolean) {
  await fireEventAsync(await screen.findByRole('switch', {name}), 'valueChange', value);
}

export async function enterText(label: Name, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function pickDate(fieldLabel: string, date: string) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await enterText(DATE_PICKER_LABEL, date);
}

/** Pulls down the list that was opened last. */
export async function pullToRefresh() {
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());
}

export async function setOnline({services}: TestContext, isOnline: boolean) {
  await act(async () => services.networkMonitor.setOnline(isOnline));
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();
jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return {remove: () => appStateListeners.delete(listener)};
});

/** Sends the app to the background, then opens it again. */
export async function returnToApp() {
  for (const state of ['background', 'active'] as const) {
    await act(async () => [...appStateListeners].forEach(listener => listener(state)));
  }
}
