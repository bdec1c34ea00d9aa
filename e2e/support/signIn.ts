import {randomInt} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {expect, test, type APIRequestContext} from '@playwright/test';
import type {UnknownAction} from '@reduxjs/toolkit';

import {TOKEN_KEY} from '../../dev/preview/storageKeys';
import type {Credentials} from '../../src/api/auth';
import {setUser} from '../../src/store/session';
import type {AppPage} from './AppPage';

/** The development server creates this account with the editor role. */
export const EDITOR_EMAIL = 'editor@example.com';

/** All tests and projects use one database, so a test that needs a new account calls this. */
export function generateEmail(): string {
  return `thandi${randomInt(1e8)}@example.com`;
}

/** Returns the code in the latest mail that the development server sent to `email`. */
export async function readSignInCode(request: APIRequestContext, email: string): Promise<string> {
  const response = await request.get('/api/dev/mail', {params: {email}, failOnStatusCode: true});
  const [latestMail] = await response.json();
  return latestMail.body.match(/\d{6}/)[0];
}

/** Completes both steps of the SignIn screen, in English. */
export async function submitSignIn(phone: AppPage, email: string): Promise<void> {
  await phone.enterText('Email address', email);
  const agreement = phone.page.getByRole('checkbox');
  if (await agreement.isVisible()) {
    await agreement.click();
  }
  await phone.pressButton('Email me a code');
  await expect(phone.findText('Check your email')).toBeVisible();
  await phone.enterText('6-digit code', await readSignInCode(phone.page.request, email));
}

async function fetchCredentials(request: APIRequestContext, email: string): Promise<Credentials> {
  await request.post('/api/auth/request', {data: {email}, failOnStatusCode: true});
  const data = {email, code: await readSignInCode(request, email)};
  return (await request.post('/api/auth/verify', {data, failOnStatusCode: true})).json();
}

/**
 * An address gets five codes an hour, so its token is cached. The cache is a file because each
 * project and each failure starts a new worker; Playwright empties `outputDir` before a run.
 */
export async function getCredentials(
  request: APIRequestContext,
  email: string,
): Promise<Credentials> {
  const cacheDirectory = path.join(test.info().project.outputDir, 'credentials');
  const cachePath = path.join(cacheDirectory, `${email}.json`);
  if (!existsSync(cachePath)) {
    mkdirSync(cacheDirectory, {recursive: true});
    writeFileSync(cachePath, JSON.stringify(await fetchCredentials(request, email)));
  }
  return JSON.parse(readFileSync(cachePath, 'utf8'));
}

/** Usage: `app.openApp(await getSignedInOptions(request, email))`. `actions` adds user data. */
export async function getSignedInOptions(
  request: APIRequestContext,
  email: string,
  actions: UnknownAction[] = [],
): Promise<{actions: UnknownAction[]; localStorageEntries: Record<string, string>}> {
  const {token, user} = await getCredentials(request, email);
  return {actions: [...actions, setUser(user)], localStorageEntries: {[TOKEN_KEY]: token}};
}
