import {randomUUID} from 'node:crypto';

import type {CatalogueResponse} from '../../src/api/types';
import {getRecordTitle} from '../../src/domain/catalogue';
import {saveItem} from '../../src/store/savedItems';
import {expect, test} from '../support/fixtures';

const RETIRED_TITLE = 'Karoo Wool Growers Bursary';

test('nothing saved', async ({app, t, captureScreen}) => {
  await app.openApp();
  await app.pressButton(t('home.saved', {total: 0}));
  await captureScreen('saved-empty');
});

test('saved items', async ({app, t, request, captureScreen}) => {
  const catalogue: CatalogueResponse = await (await request.get('/api/catalogue')).json();
  const records = [
    ['career', catalogue.careers[0]!],
    ['course', catalogue.courses[0]!],
    ['bursary', catalogue.bursaries[0]!],
    ['institution', catalogue.institutions[0]!],
    ['bursary', {id: randomUUID(), title: RETIRED_TITLE}],
  ] as const;
  await app.openApp({
    actions: records.map(([kind, record]) =>
      saveItem({kind, refId: record.id, title: getRecordTitle(record)}),
    ),
  });
  await app.pressButton(t('home.saved', {total: records.length}));
  await expect(app.findText(records[0][1].title)).toBeVisible();
  await captureScreen('saved-list');

  await app.selectOption(new RegExp(`^${t('catalogue.kinds.bursary')}`));
  await captureScreen('saved-no-longer-listed');

  await app.pressButton(t('catalogue.unsave', {title: RETIRED_TITLE}));
  await captureScreen('saved-undo');
});
