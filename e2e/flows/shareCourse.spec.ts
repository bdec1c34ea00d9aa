import {openExploreRecord} from '../support/exploreActions';
import {expect, test} from '../support/fixtures';

test('a new teacher looks up a course and shares its requirements', async ({app, page, t}) => {
  // The preview shows shared text in a browser dialog.
  const messages: string[] = [];
  page.on('dialog', dialog => {
    messages.push(dialog.message());
    return dialog.dismiss();
  });
  await app.openApp({profile: null});
  await app.selectOption('Teacher');
  await app.pressButton('Continue without an account');

  await app.openTab('Explore');
  await openExploreRecord(app, t, 'course', 'Bachelor of Medicine', 'Witwatersrand');
  await app.pressButton('Share');

  await expect
    .poll(() => messages)
    .toEqual([expect.stringMatching(/• Mathematics: Level 5.*National Benchmark Tests.*https:/s)]);
});
