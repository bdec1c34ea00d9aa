import {Text, TextInput} from 'react-native';

import type {PlatformComponents} from '../../src/platform/types';

export const DATE_PICKER_LABEL = 'Date picker';

export const fakeComponents: PlatformComponents = {
  DatePicker: ({initialDate, onConfirm}) => (
    <TextInput aria-label={DATE_PICKER_LABEL} defaultValue={initialDate} onChangeText={onConfirm} />
  ),
  WebView: ({title, html}) => <Text aria-label={title}>{html}</Text>,
};
