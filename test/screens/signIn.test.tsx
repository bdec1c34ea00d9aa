import {screen, waitFor} from '@testing-library/react-native';

import {buildErrorResponse, dropConnection, type StubHandler} from '../../dev/api-stub/types';
import {createI18n} from '../../src/i18n';
import {saveApplication} from '../../src/store/applications';
import {PROFILE_ID} from '../../src/store/profile';
import {buildApplication} from '../factories/applications';
import {renderApp, type RenderOptions, type TestContext} from '../support/renderApp';
import {getServerChanges, LEARNER_EMAIL, requestCode, submitSignIn} from '../support/session';
import {uploadChanges} from '../support/sync';
import {enterText, pressButton, pressCheckbox, selectOption} from '../support/userActions';

async function openSignIn(options?: RenderOptions) {
  const context = await renderApp(options);
  await pressButton('Settings');
  await pressButton('Sign in');
  return context;
}

describe('from Settings', () => {
  it("uploads the guest's data", async () => {
    const context = await openSignIn({
      actions: [saveApplication(buildApplication({title: 'NSFAS'}))],
    });

    await submitSignIn(context);

    expect(await screen.findByText('Your plan is backed up')).toBeVisible();
    expect(getServerChanges(context, 'application')).toMatchObject([{data: {title: 'NSFAS'}}]);
  });

  it('stores the token in the keychain only', async () => {
    const context = await openSignIn();
    const {tokenStore, userStorage} = context.services;

    await submitSignIn(context);
    await screen.findByText('Your plan is backed up');

    expect(tokenStore.token).not.toBeNull();
    expect([...userStorage.values.values()].join()).not.toContain(tokenStore.token);
  });

  it('reports a keychain that cannot store the token', async () => {
    const context = await openSignIn();
    jest.spyOn(context.services.tokenStore, 'saveToken').mockRejectedValue(new Error('Keystore'));

    await submitSignIn(context);

    expect(await screen.findByText(/couldn't save your sign-in/)).toBeOnTheScreen();
  });

  it('refuses an incomplete address', async () => {
    await openSignIn();

    await requestCode('thandi@gmail');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a full email address/);
  });

  it("requires a learner's guardian to agree", async () => {
    await openSignIn();

    await enterText('Email address', LEARNER_EMAIL);
    await pressButton('Email me a code');

    expect(screen.getByRole('alert')).toHaveTextContent(/Ask your parent or guardian/);
  });

  it("does not ask a teacher for a guardian's agreement", async () => {
    await openSignIn({profile: {role: 'teacher', grade: null}});

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('says when another code can be requested', async () => {
    const {api} = await openSignIn();
    api.routes['POST /auth/request'] = () =>
      buildErrorResponse(429, 'rate_limited', {retryAt: '2027-01-08T08:45:00Z'});

    await requestCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(/ask again after 10:45/);
  });

  it.each<[RegExp, StubHandler]>([
    [/code isn't right/, () => buildErrorResponse(400, 'wrong_code')],
    [/code has expired/, () => buildErrorResponse(400, 'expired_code')],
    [/wrong tries for this code/, () => buildErrorResponse(429, 'too_many_attempts')],
    [
      /after 10:05 on 9 Jan/,
      () => buildErrorResponse(429, 'too_many_attempts', {retryAt: '2027-01-09T08:05:00Z'}),
    ],
    [/can't reach Tsela/, dropConnection],
  ])('explains a failed verification with %s', async (expected, handler) => {
    const context = await openSignIn();
    context.api.routes['POST /auth/verify'] = handler;

    await submitSignIn(context);

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  });

  it('sends a new code only after the countdown', async () => {
    const {api} = await openSignIn();
    await requestCode();
    await screen.findByText(/^You can ask for a new code in/);
    expect(screen.queryByRole('button', {name: 'Send a new code'})).toBeNull();

    jest.setSystemTime(Date.now() + 60_000);
    await pressButton('Send a new code');

    await screen.findByText(/We sent a new code/);
    expect(api.requests.filter(({path}) => path === '/auth/request')).toHaveLength(2);
  });

  it('opens the code step without replacing a code that the user already has', async () => {
    const {api} = await openSignIn();
    await enterText('Email address', LEARNER_EMAIL);
    await pressCheckbox(/parent or guardian agrees/);

    await pressButton('I already have a code');

    expect(screen.getByLabelText('6-digit code')).toBeVisible();
    expect(api.requests.map(({path}) => path)).not.toContain('/auth/request');
  });
});

describe('from Onboarding', () => {
  const SIGN_IN = 'Sign in to back up your plan';

  function storeParentProfile({api}: TestContext) {
    uploadChanges(api.accounts.getSyncTable(LEARNER_EMAIL), {
      kind: 'profile',
      id: PROFILE_ID,
      updatedAt: '2026-03-01T08:00:00.000Z',
      data: {role: 'parent', grade: null, childName: 'Naledi', language: 'en'},
    });
  }

  it('keeps the chosen role for a new account', async () => {
    const context = await renderApp({profile: null});
    await selectOption('Graduate');
    await pressButton(SIGN_IN);

    await submitSignIn(context);

    expect(await screen.findByRole('heading', {name: 'Good morning'})).toBeVisible();
    await waitFor(() =>
      expect(getServerChanges(context, 'profile')).toMatchObject([{data: {role: 'graduate'}}]),
    );
  });

  it("takes a returning user's profile from the account", async () => {
    const context = await renderApp({profile: null, prepare: storeParentProfile});
    await pressButton(SIGN_IN);

    await submitSignIn(context);

    expect(await screen.findByText("Parent · Naledi's plan")).toBeVisible();
  });

  it('asks for a role when the account has no profile', async () => {
    const context = await renderApp({profile: null});
    await pressButton(SIGN_IN);

    await submitSignIn(context);

    expect(await screen.findByText(/Tell us who you are/)).toBeVisible();
  });

  it("keeps the account's profile over one chosen while the first sync fails", async () => {
    const context = await renderApp({profile: null, prepare: storeParentProfile});
    const syncRoute = jest
      .spyOn(context.api.routes, 'PUT /sync')
      .mockImplementation(dropConnection);
    await pressButton(SIGN_IN);
    await submitSignIn(context);
    await screen.findByText(/couldn't get your plan yet/);

    await selectOption('Teacher');
    await pressButton('Continue');
    syncRoute.mockRestore();

    expect(await screen.findByText("Parent · Naledi's plan")).toBeVisible();
  });

  it('requests the mail in the chosen language', async () => {
    const {api} = await renderApp({profile: null});
    const {t} = createI18n('zu');
    await selectOption('Teacher');
    await pressButton('Language: English');
    await selectOption('isiZulu');

    await pressButton(t('onboarding.signIn'));
    await enterText(t('account.email.label'), LEARNER_EMAIL);
    await pressButton(t('account.email.send'));

    await screen.findByText(t('account.code.title'));
    expect(api.requests.map(({body}) => body)).toContainEqual({
      email: LEARNER_EMAIL,
      language: 'zu',
    });
  });
});
