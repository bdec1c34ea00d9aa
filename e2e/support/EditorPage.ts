import type {APIRequestContext} from '@playwright/test';
import type {TFunction} from 'i18next';

import {createApiClient, type ApiClient} from '../../src/api/client';
import {
  changeRecordStatus,
  createRecord,
  fetchRecordPage,
  type EditorRecord,
  type RecordFields,
} from '../../src/api/editor';
import type {RecordKind} from '../../src/api/types';
import type {FieldName} from '../../src/screens/editor/fields/types';
import type {AppPage} from './AppPage';
import {pickDate} from './datePicker';
import {expect, test as base} from './fixtures';
import {EDITOR_EMAIL, getCredentials, getSignedInOptions} from './signIn';

/** Starts the title of every record that a test publishes, so that it can be retired afterwards. */
export const TITLE_PREFIX = 'Tankwa';

/** Drives the editor console. */
class EditorPage {
  constructor(
    private readonly app: AppPage,
    private readonly t: TFunction,
  ) {}

  async openConsole(): Promise<void> {
    await this.app.openApp(await getSignedInOptions(this.app.page.request, EDITOR_EMAIL));
    await this.app.pressButton(this.t('home.settings'));
    await this.app.pressCard(this.t('settings.editorConsole'));
  }

  async openRecord(kind: RecordKind, title: string): Promise<void> {
    await this.app.selectOption(this.t(`catalogue.kinds.${kind}`));
    await this.app.enterText(this.t('editor.search'), title);
    await this.app.pressCard(title);
    await expect(this.app.findText(this.t('editor.sections.basics'))).toBeVisible();
  }

  async openNewRecord(kind: RecordKind): Promise<void> {
    await this.app.selectOption(this.t(`catalogue.kinds.${kind}`));
    await this.app.pressButton(this.t(`editor.create.${kind}`));
  }

  /** Matches the accessible name of a required or optional field, with or without its value. */
  getFieldPattern(name: FieldName): RegExp {
    const label = this.t(`editor.fields.${name}`);
    const labels = [label, this.t('editor.form.optional', {label})];
    return new RegExp(`^(${labels.join('|').replace(/[()]/g, '\\$&')})(:|$)`);
  }

  async enterFields(texts: Partial<Record<FieldName, string>>): Promise<void> {
    for (const [name, text] of Object.entries(texts)) {
      await this.app.enterText(this.getFieldPattern(name as FieldName), text);
    }
  }

  async selectValue(name: FieldName, optionLabel: string): Promise<void> {
    await this.app.pressButton(this.getFieldPattern(name));
    await this.app.selectOption(optionLabel);
  }

  async pickDate(name: FieldName, date: string): Promise<void> {
    await pickDate(this.app, this.getFieldPattern(name), date, this.t('common.done'));
  }

  async chooseFile(name: string, content: string): Promise<void> {
    const chooser = this.app.page.waitForEvent('filechooser');
    await this.app.pressButton(this.t('editor.files.choose'));
    await (
      await chooser
    ).setFiles({name, mimeType: 'application/octet-stream', buffer: Buffer.from(content)});
  }

  async saveAndPublish(): Promise<void> {
    const name = this.t('editor.publish.action');
    await this.app.pressButton(this.t('editor.form.saveDraft'));
    await this.app.pressButton(name);
    await this.app.page.getByRole('alertdialog').getByRole('button', {name}).click();
    await expect(this.app.findByRole('button', this.t('editor.retire.action'))).toBeVisible();
  }
}

/** Returns the app's own API client, signed in as `email`. */
export async function createSignedInClient(
  request: APIRequestContext,
  email: string,
): Promise<ApiClient> {
  const {token} = await getCredentials(request, email);
  const baseUrl = `${base.info().project.use.baseURL}/api`;
  return createApiClient({baseUrl, getToken: () => token, onUnauthorized: () => {}});
}

async function retireTestRecords(client: ApiClient): Promise<void> {
  for (const kind of ['course', 'institution', 'career', 'bursary', 'resource'] as const) {
    const {items} = await fetchRecordPage(client, kind, {
      search: TITLE_PREFIX,
      status: 'published',
    });
    await Promise.all(items.map(record => changeRecordStatus(client, kind, record, 'retire')));
  }
}

export const test = base.extend<{editor: EditorPage; editorClient: ApiClient}>({
  editor: ({app, t}, provide) => provide(new EditorPage(app, t)),

  editorClient: async ({request}, provide) => {
    const client = await createSignedInClient(request, EDITOR_EMAIL);
    await provide(client);
    // Every spec shares one database.
    await retireTestRecords(client);
  },
});

/** Publishes the editable fields of a record from `test/factories/catalogue.ts`. */
export async function publishRecord(
  client: ApiClient,
  kind: RecordKind,
  record: RecordFields,
): Promise<EditorRecord> {
  const fields = Object.fromEntries(
    Object.entries(record).filter(([name]) => !['id', 'updatedAt', 'attachment'].includes(name)),
  );
  return changeRecordStatus(client, kind, await createRecord(client, kind, fields), 'publish');
}
