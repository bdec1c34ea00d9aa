import type {Mark} from '../../src/domain/subjects';
import subjectNames from '../../src/i18n/locales/en/subjects.json';
import {renderApp, type RenderOptions} from './renderApp';
import {pickSubject} from './subjectPicker';
import {enterText, pressButton} from './userActions';

export async function openCalculator(options?: RenderOptions) {
  const context = await renderApp(options);
  await pressButton('APS calculator');
  return context;
}

/** Fills the calculator's rows from the top. */
export async function enterMarks(marks: Mark[]) {
  for (const [index, {subjectCode}] of marks.entries()) {
    await pickSubject(`Subject ${index + 1}`, subjectNames[subjectCode]);
  }
  for (const {subjectCode, percent} of marks) {
    await enterText(`Mark for ${subjectNames[subjectCode]}`, String(percent));
  }
}

export const saveMarks = () => pressButton(/^Save (marks|and see)/);
