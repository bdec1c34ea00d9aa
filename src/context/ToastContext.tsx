import {useCallback, useState, type ReactNode} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';

import {radius} from '../theme';
import {createRequiredContext} from './createRequiredContext';

const DURATION_MILLISECONDS = 6_000;
// Clears the tallest bottom controls: a footer of two buttons, or a floating button on a tab.
const BOTTOM_OFFSET = 144;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  key: number;
  message: string;
  action?: ToastAction;
}

type ShowToast = (message: string, action?: ToastAction) => void;

const [ToastContext, useShowToast] = createRequiredContext<ShowToast>('ToastContext');
export {useShowToast};

export function ToastProvider({children}: {children: ReactNode}): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback<ShowToast>((message, action) => {
    // An open keyboard would cover the snackbar.
    Keyboard.dismiss();
    // A new key mounts a new snackbar, whose timer starts again.
    setToast(previous => ({key: (previous?.key ?? 0) + 1, message, action}));
  }, []);
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.key}
          visible
          action={toast.action}
          duration={DURATION_MILLISECONDS}
          onDismiss={() => setToast(current => (current === toast ? null : current))}
          style={styles.snackbar}
          wrapperStyle={styles.wrapper}>
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  snackbar: {borderRadius: radius.control},
  wrapper: {bottom: BOTTOM_OFFSET},
});
