// Drives SubjectPicker as on iOS, the platform that Jest runs as.
import {fireEventAsync, screen} from '@testing-library/react-native';

import {pressButton} from './userActions';

export async function scrollWheelTo(fieldLabel: string, itemLabel: string) {
  // The sheet around the wheel has the same label.
  const wheel = screen.getAllByLabelText(fieldLabel).at(-1)!;
  const newIndex = wheel.props.items.findIndex(({label}: {label: string}) => label === itemLabel);
  await fireEventAsync(wheel, 'change', {nativeEvent: {newIndex}});
}

export async function pickSubject(fieldLabel: string, subjectName: string) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await scrollWheelTo(fieldLabel, subjectName);
  await pressButton('Done');
}
