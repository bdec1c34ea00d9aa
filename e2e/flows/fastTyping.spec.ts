import {expect, test} from '../support/fixtures';

// Each delay interrupts a different phase of the list's render.
const DELAYS_MILLISECONDS = [0, 1, 2, 4, 6, 8, 12, 16];

const SEARCHES = [
  {tab: 'Funding', label: 'Search bursaries and funders', query: 'capitec', countText: '1 bursary'},
  {tab: 'Explore', label: 'Search courses', query: 'wits dental', countText: '1 course'},
];

for (const {tab, label, query, countText} of SEARCHES) {
  test(`${tab} renders its list when a keystroke interrupts a cleared search`, async ({app}) => {
    await app.openApp();
    await app.openTab(tab);
    await app.enterText(label, query);
    await expect(app.findText(countText)).toBeVisible();

    for (const delay of DELAYS_MILLISECONDS) {
      await app.page.keyboard.press('ControlOrMeta+A');
      await app.page.keyboard.press('Backspace', {delay});
      await app.page.keyboard.insertText(query);

      await expect(app.findText(countText)).toBeVisible();
    }
  });
}
