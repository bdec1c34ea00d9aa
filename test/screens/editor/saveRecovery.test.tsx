import {screen} from '@testing-library/react-native';

import {dropConnection} from '../../../dev/api-stub/types';
import {
  BURSARY,
  confirmDialog,
  openBursary,
  openConsole,
  saveForm,
} from '../../support/editorConsole';
import {EDITOR_EMAIL, submitSignIn} from '../../support/session';
import {enterText, pressButton, pressCheckbox, selectOption} from '../../support/userActions';

describe('after the session expires', () => {
  async function saveWithRevokedToken() {
    const context = await openBursary();
    await enterText('Title', 'Desert Bursary');
    context.api.accounts.revokeTokens();
    await pressButton('Save');
    return context;
  }

  it('returns to the form as it was typed', async () => {
    await submitSignIn(await saveWithRevokedToken(), EDITOR_EMAIL);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Desert Bursary');
    expect(screen.getByText('Not saved yet')).toBeVisible();
    expect(screen.queryByText('Please sign in again.')).toBeNull();
  });

  it('saves with the new token', async () => {
    const context = await saveWithRevokedToken();
    await submitSignIn(context, EDITOR_EMAIL);

    await saveForm();

    expect(context.api.editor.getRecord(BURSARY.id).fields).toMatchObject({
      title: 'Desert Bursary',
    });
  });

  it('closes the console for a guest only after confirmation', async () => {
    await saveWithRevokedToken();

    await pressButton('Continue as a guest');
    await confirmDialog('Leave without saving?', 'Discard changes');

    expect(await screen.findByText('Your backup is paused')).toBeVisible();
  });
});

describe('retrying a new record', () => {
  const CREATE_ROUTE = 'POST /editor/bursaries';

  /** Before the connection drops, the server stores the sent fields with `storedOverrides`. */
  async function saveDraftWithoutResponse(storedOverrides = {}) {
    const {api} = await openConsole();
    const handleCreate = api.routes[CREATE_ROUTE]!;
    api.routes[CREATE_ROUTE] = jest.fn(handleCreate).mockImplementationOnce(request => {
      handleCreate({...request, body: {...(request.body as object), ...storedOverrides}});
      return dropConnection();
    });
    await selectOption('Bursaries');
    await pressButton('New bursary');
    await enterText('Title', 'Desert Bursary');
    await enterText('Funder', 'Desert Trust');
    await enterText('Where the facts come from', "Funder's website");
    await pressCheckbox('Science');
    await pressButton('Save draft');
    await screen.findByText('Not saved yet');
  }

  async function retryAndOpenList() {
    await pressButton('Save draft');
    await screen.findByText('Saved');
    await pressButton('Back');
  }

  it('updates the draft whose response was lost', async () => {
    await saveDraftWithoutResponse();
    await enterText('Title', 'Namaqua Bursary');

    await retryAndOpenList();

    await screen.findByText('Namaqua Bursary');
    expect(screen.getByText('1 record')).toBeOnTheScreen();
  });

  it('does not overwrite a different draft with the same title', async () => {
    await saveDraftWithoutResponse({funder: 'Another Trust'});

    await retryAndOpenList();

    expect(await screen.findByText('2 records')).toBeOnTheScreen();
  });
});

describe('a conflict', () => {
  async function reapplyTitleOverRemoteChange(remoteFields: Record<string, string>) {
    const context = await openBursary();
    await enterText('Title', 'Desert Bursary');
    context.api.editor.updateFields(BURSARY.id, remoteFields);
    await pressButton('Save');
    await pressButton('Reapply my changes');
    await screen.findByText(/This is what they changed/);
    return context;
  }

  it("saves the editor's changed fields on the latest version", async () => {
    const {api} = await reapplyTitleOverRemoteChange({funder: 'Namaqua Trust'});

    await saveForm();

    expect(api.editor.getRecord(BURSARY.id).fields).toMatchObject({
      title: 'Desert Bursary',
      funder: 'Namaqua Trust',
    });
  });

  it('shows both values of a field that both editors changed', async () => {
    await reapplyTitleOverRemoteChange({title: 'Namaqua Bursary'});

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Desert Bursary');
    // Once as the screen's title, and once as the other editor's value.
    expect(screen.getAllByText('Namaqua Bursary')).toHaveLength(2);
  });
});
