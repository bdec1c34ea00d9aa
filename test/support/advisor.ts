import {screen, waitFor} from '@testing-library/react-native';

import {renderApp, type RenderOptions} from './renderApp';
import {enterText, openTab, pressButton} from './userActions';

export const getSendButton = () => screen.getByRole('button', {name: 'Send'});

export async function openAdvisor(options?: RenderOptions) {
  const context = await renderApp(options);
  await openTab('Advisor');
  return context;
}

export async function sendMessage(text = 'What is NSFAS?') {
  await enterText('Your question', text);
  await waitFor(() => expect(getSendButton()).toBeEnabled());
  await pressButton('Send');
}
