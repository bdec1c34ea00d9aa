import type {AppPage} from './AppPage';

export async function pickDate(
  app: AppPage,
  fieldName: RegExp,
  date: string,
  doneLabel = 'Done',
): Promise<void> {
  await app.pressButton(fieldName);
  await app.page.locator('input[type=date]').fill(date);
  await app.pressButton(doneLabel);
}
