import {useCallback, useState, type ReactNode} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';

import {radius} from '../theme';
import {createRequiredContext} from './createRequiredContext';

const DURATION_MILLISECONDS = 6_000;
export const TAB_BAR_CLEARANCE = 72;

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
const [ToastOffsetContext, useSetToastOffset] =
  createRequiredContext<(offset: number) => void>('ToastOffsetContext');
export {useSetToastOffset, useShowToast};

export function ToastProvider({children}: {children: ReactNode}): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [bottomOffset, setBottomOffset] = useState(TAB_BAR_CLEARANCE);
  const showToast = useCallback<ShowToast>((message, action) => {
    // An open keyboard would cover the snackbar.
    Keyboard.dismiss();
    // A new key mounts a new snackbar, whose timer starts again.
    setToast(previous => ({key: (previous?.key ?? 0) + 1, message, action}));
  }, []);
  return (
    <ToastContext value={showToast}>
      <ToastOffsetContext value={setBottomOffset}>{children}</ToastOffsetContext>
      {toast && (
        <Snackbar
          key={toast.key}
          visible
          action={toast.action}
          duration={DURATION_MILLISECONDS}
          onDismiss={() => setToast(current => (current === toast ? null : current))}
          style={styles.snackbar}
          wrapperStyle={{bottom: bottomOffset}}>
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  snackbar: {borderRadius: radius.control},
});
