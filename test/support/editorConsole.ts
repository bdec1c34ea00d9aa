import {renderApp, type RenderOptions, type TestContext} from './renderApp';
import {buildSignedInOptions} from './session';
import {pressButton} from './userActions';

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
