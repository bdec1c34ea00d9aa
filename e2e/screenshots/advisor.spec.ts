import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {buildErrorResponse} from '../../dev/api-stub/types';
import type {ErrorCode} from '../../src/api/types';
import {buildExchangeActions} from '../../test/factories/chat';
import {TYPICAL_MARKS} from '../../test/factories/marks';
import type {AppPage} from '../support/AppPage';
import {expect, test} from '../support/fixtures';

const ADVISOR_URL = '**/api/advisor';
const FORMATTED_REPLY = `A gap year works best with a plan:

1. **Improve your marks** if a course needs more.
2. **Get experience** through work or volunteering.

Apply for the next year on time.`;

async function sendMessage(app: AppPage, t: TFunction, text: string): Promise<void> {
  await app.enterText(t('advisor.composer.label'), text);
  await app.pressButton(t('advisor.composer.send'));
}

async function refuseRequests(page: Page, status: number, code: ErrorCode): Promise<void> {
  const {body} = buildErrorResponse(status, code);
  await page.route(ADVISOR_URL, route => route.fulfill({status, json: body}));
}

test('advisor conversation', async ({app, page, t, captureScreen}) => {
  await app.openApp({marks: TYPICAL_MARKS});
  await app.openTab(t('common.tabs.Advisor'));
  await expect(app.findText(t('advisor.welcome.title'))).toBeVisible();
  await captureScreen('advisor-empty');

  await app.findText(t('advisor.profile.toggle')).click();
  await sendMessage(app, t, 'Can I study computer science in Gauteng with my marks?');
  await expect(app.findByRole('button', /Computer Science/)).toBeVisible();
  await captureScreen('advisor-reply');

  await page.route(ADVISOR_URL, () => {});
  await sendMessage(app, t, 'Which bursaries cover these?');
  await expect(app.findByRole('progressbar', t('advisor.typing'))).toBeInViewport({ratio: 0.9});
  await captureScreen('advisor-typing');

  await app.pressButton(t('advisor.options.title'));
  await captureScreen('advisor-options');
  await app.pressButton(t('advisor.clear.action'));
  await captureScreen('advisor-clear');
});

test('advisor failures in a full chat', async ({app, page, t, captureScreen}) => {
  const actions = Array.from({length: 100}, () =>
    buildExchangeActions('Is a gap year a good idea?', FORMATTED_REPLY, '2027-01-07T10:00:00Z'),
  ).flat();
  await app.openApp({actions});
  await app.openTab(t('common.tabs.Advisor'));
  await app.enterText(
    t('advisor.composer.label'),
    'I enjoy drawing and building things. '.repeat(28),
  );
  await captureScreen('advisor-too-long');

  await refuseRequests(page, 504, 'advisor_timeout');
  await sendMessage(app, t, 'Where can I rewrite Mathematics?');
  await expect(app.findByRole('button', t('common.retry'))).toBeInViewport({ratio: 0.9});
  await captureScreen('advisor-failed');

  await app.setOnline(false);
  await app.enterText(t('advisor.composer.label'), 'And Physical Sciences?');
  await captureScreen('advisor-offline');

  await app.setOnline(true);
  await refuseRequests(page, 429, 'advisor_guest_limit');
  await app.pressButton(t('common.retry'));
  await expect(app.findByRole('button', t('advisor.signIn'))).toBeVisible();
  await captureScreen('advisor-guest-limit');
});

test('advisor daily limit', async ({app, page, t, captureScreen}) => {
  await app.openApp();
  await app.openTab(t('common.tabs.Advisor'));
  await refuseRequests(page, 429, 'advisor_daily_limit');
  await app.pressButton(t('advisor.starters.nsfas'));
  await expect(app.findText(t('errors.api.advisor_daily_limit'))).toBeVisible();
  await captureScreen('advisor-daily-limit');
});
