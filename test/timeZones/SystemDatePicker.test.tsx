import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEventAsync, renderAsync, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Platform} from 'react-native';

import {getLocalDate} from '../../src/domain/dates';
import {createI18n} from '../../src/i18n';
import {SystemDatePicker} from '../../src/platform/native/SystemDatePicker';
import {setCurrentTime} from '../support/clock';
import {pressButton} from '../support/userActions';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: {open: jest.fn()},
}));

const CHANGE_EVENT = {nativeEvent: {timestamp: 0, utcOffset: 0}};
const PICKED_TIMES = ['2027-09-30T00:10:00', '2027-09-30T23:50:00'];

async function renderPicker(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  setCurrentTime('2027-01-08T00:10:00');
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
  await renderAsync(
    <I18nextProvider i18n={createI18n()}>
      <SystemDatePicker title="Deadline" initialDate={getLocalDate(new Date())} {...handlers} />
    </I18nextProvider>,
  );
  return handlers;
}

describe('on Android', () => {
  const getDialogProps = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

  it("opens at local noon on today's date", async () => {
    await renderPicker('android');

    expect(getDialogProps().value).toEqual(new Date('2027-01-08T12:00:00'));
  });

  it.each(PICKED_TIMES)('returns the local date of %s', async time => {
    const {onConfirm} = await renderPicker('android');

    getDialogProps().onValueChange!(CHANGE_EVENT, new Date(time));

    expect(onConfirm).toHaveBeenCalledWith('2027-09-30');
  });

  it('cancels when the dialog fails to open', async () => {
    const {onCancel} = await renderPicker('android');

    getDialogProps().onError!(new Error('No activity'));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  it("returns today's date when the calendar is untouched", async () => {
    const {onConfirm} = await renderPicker('ios');

    await pressButton('Done');

    expect(onConfirm).toHaveBeenCalledWith('2027-01-08');
  });

  it.each(PICKED_TIMES)('returns the local date of %s', async time => {
    const {onConfirm} = await renderPicker('ios');

    const picker = screen.UNSAFE_getByType(DateTimePicker);
    await fireEventAsync(picker, 'valueChange', CHANGE_EVENT, new Date(time));
    await pressButton('Done');

    expect(onConfirm).toHaveBeenCalledWith('2027-09-30');
  });
});
