import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {spacing} from '../../theme';
import {formatSignInError} from './signInErrorText';
import {useCodeRequest} from './useCodeRequest';

// A new code cancels the previous one, which a slow mail may still be delivering.
const RESEND_DELAY_SECONDS = 60;

interface ResendButtonProps {
  email: string;
  /** Starts with the countdown running. */
  isCodeNew: boolean;
  onSent: () => void;
}

export function ResendButton({email, isCodeNew, onSent}: ResendButtonProps): ReactNode {
  const {t} = useTranslation();
  const codeRequest = useCodeRequest();
  const [remainingSeconds, setRemainingSeconds] = useState(isCodeNew ? RESEND_DELAY_SECONDS : 0);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    // Timers stop while the user is in the mail app, so the countdown reads the clock.
    const endTime = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.round((endTime - Date.now()) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isWaiting]);

  function handleSent(): void {
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    onSent();
  }

  if (isWaiting) {
    return (
      <AppText tone="neutral" isCentered style={styles.countdown}>
        {t('account.code.resendIn', {count: remainingSeconds})}
      </AppText>
    );
  }
  return (
    <>
      <Button
        variant="outlined"
        isCompact
        label={t('account.code.resend')}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate(email, {onSuccess: handleSent})}
      />
      {codeRequest.isError && <FieldError message={formatSignInError(codeRequest.error, t)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as the button that replaces it, so that nothing below moves.
  countdown: {paddingVertical: spacing.md, fontVariant: ['tabular-nums']},
});
