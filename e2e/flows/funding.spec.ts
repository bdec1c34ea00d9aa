import {expect, test} from '../support/fixtures';

// Each delay interrupts a different phase of the list's render.
const DELAYS_MILLISECONDS = [0, 1, 2, 4, 6, 8, 12, 16];

test('the list renders when a keystroke interrupts a cleared search', async ({app}) => {
  await app.openApp();
  await app.openTab('Funding');
  await app.enterText('Search bursaries and funders', 'capitec');
  await expect(app.findText('1 bursary')).toBeVisible();

  for (const delay of DELAYS_MILLISECONDS) {
    await app.page.keyboard.press('ControlOrMeta+A');
    await app.page.keyboard.press('Backspace', {delay});
    await app.page.keyboard.insertText('capitec');

    await expect(app.findText('1 bursary')).toBeVisible();
  }
});
