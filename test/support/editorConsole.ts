import {fireEventAsync, screen, within} from '@testing-library/react-native';

import {buildBursary} from '../factories/catalogue';
import {renderApp, type RenderOptions, type TestContext} from './renderApp';
import {buildSignedInOptions} from './session';
import {pressButton, selectOption} from './userActions';

export const BURSARY = buildBursary({title: 'Karoo Bursary', funder: 'Karoo Trust'});

/** Starts the app as an editor and opens the console. */
export async function openConsole(options: RenderOptions = {}) {
  const context = await renderApp(buildSignedInOptions('editor', options));
  await pressButton('Settings');
  await pressButton(/Editor console/);
  return context;
}

export async function chooseFile({services}: TestContext, name: string, sizeBytes = 1000) {
  const formData = new FormData();
  formData.append('file', new File(['content'], name));
  services.documentPicker.document = {name, sizeBytes, formData};
  await pressButton('Choose a file');
}

export async function openBursary() {
  const context = await openConsole({catalogue: {bursaries: [BURSARY]}});
  await selectOption('Bursaries');
  await pressButton(/^Karoo Bursary/);
  await screen.findByLabelText('Title');
  return context;
}

export async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Saved');
}

export async function confirmDialog(title: string, action: string) {
  const dialog = within(await screen.findByLabelText(title));
  await fireEventAsync.press(dialog.getByRole('button', {name: action}));
}
