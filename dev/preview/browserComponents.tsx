import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet} from '../../src/components/BottomSheet';
import {Button} from '../../src/components/Button';
import type {DatePickerProps, PlatformComponents, WebViewProps} from '../../src/platform/types';

const DATE_INPUT_STYLE = {padding: 12, fontSize: 16};
const FRAME_STYLE = {flex: 1, border: 0};

function BrowserDatePicker({title, initialDate, onConfirm, onCancel}: DatePickerProps): ReactNode {
  const {t} = useTranslation();
  const [date, setDate] = useState(initialDate);
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <input
        type="date"
        max="2099-12-31"
        aria-label={title}
        value={date}
        onChange={event => setDate(event.target.value)}
        style={DATE_INPUT_STYLE}
      />
      <Button label={t('common.done')} isDisabled={date === ''} onPress={() => onConfirm(date)} />
    </BottomSheet>
  );
}

function BrowserWebView({title, html}: WebViewProps): ReactNode {
  return <iframe title={title} sandbox="" srcDoc={html} style={FRAME_STYLE} />;
}

export const browserComponents: PlatformComponents = {
  DatePicker: BrowserDatePicker,
  WebView: BrowserWebView,
};
