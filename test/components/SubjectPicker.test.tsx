import {fireEventAsync, renderAsync, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Platform} from 'react-native';

import type {SubjectCode} from '../../src/api/types';
import {SubjectPicker} from '../../src/components/SubjectPicker';
import {createI18n} from '../../src/i18n';
import {pickSubject, scrollWheelTo} from '../support/subjectPicker';
import {pressButton} from '../support/userActions';

// Jest resolves modules as iOS does, where the package's Android picker is a placeholder.
jest.mock('@react-native-picker/picker/dist/commonjs/PickerAndroid', () =>
  jest.requireActual('@react-native-picker/picker/dist/commonjs/PickerAndroid.android'),
);

async function renderPicker(initialValue: SubjectCode | null = null) {
  const onChange = jest.fn();
  function ControlledPicker() {
    const [value, setValue] = useState(initialValue);
    onChange.mockImplementation(setValue);
    return <SubjectPicker label="Subject" placeholder="Choose" value={value} onChange={onChange} />;
  }
  await renderAsync(
    <I18nextProvider i18n={createI18n()}>
      <ControlledPicker />
    </I18nextProvider>,
  );
  return onChange;
}

describe('on iOS', () => {
  it('names the selected subject on its button', async () => {
    await renderPicker('HIST');

    expect(screen.getByRole('button', {name: 'Subject: History'})).toBeVisible();
  });

  it('reports the subject on the wheel when "Done" is pressed', async () => {
    const onChange = await renderPicker();

    await pickSubject('Subject', 'Geography');

    expect(onChange.mock.calls).toEqual([['GEOG']]);
  });

  it('reports nothing when the sheet is closed', async () => {
    const onChange = await renderPicker();

    await pressButton('Subject: Choose');
    await scrollWheelTo('Subject', 'Geography');
    await pressButton('Close');

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  let platform: jest.ReplaceProperty<typeof Platform.OS>;
  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => platform.restore());

  async function selectDialogItem(itemLabel: string) {
    const dialog = screen.getByLabelText('Subject');
    const position = dialog.props.items.findIndex(
      ({label}: {label: string}) => label === itemLabel,
    );
    await fireEventAsync(dialog, 'select', {nativeEvent: {position}});
  }

  it('reports the subject that is selected in the dialog', async () => {
    const onChange = await renderPicker();

    await selectDialogItem('Geography');

    expect(onChange.mock.calls).toEqual([['GEOG']]);
  });

  it('reports null for the placeholder item', async () => {
    const onChange = await renderPicker('HIST');

    await selectDialogItem('Choose');

    expect(onChange.mock.calls).toEqual([[null]]);
  });
});
