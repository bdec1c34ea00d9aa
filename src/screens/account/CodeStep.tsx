import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {verifySignInCode, type Credentials} from '../../api/auth';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/ScrollBody';
import {TextField} from '../../components/TextField';
import {Screen} from '../../containers/Screen';
import {useApiClient} from '../../context/ApiClientContext';
import {useShowToast} from '../../context/ToastContext';
import {CODE_LENGTH, extractCode} from '../../domain/signIn';
import {spacing, typography} from '../../theme';
import {IntroHeader} from './IntroHeader';
import {ResendButton} from './ResendButton';
import {formatSignInError} from './signInErrorText';

export interface CodeTarget {
  email: string;
  /** False when the user holds a code from an earlier request. */
  isCodeNew: boolean;
}

interface CodeStepProps extends CodeTarget {
  onVerified: (credentials: Credentials) => void;
  onChangeEmail: () => void;
}

export function CodeStep({email, isCodeNew, onVerified, onChangeEmail}: CodeStepProps): ReactNode {
  const {t} = useTranslation();
  const client = useApiClient();
  const showToast = useShowToast();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const verification = useMutation({
    mutationFn: (digits: string) => verifySignInCode(client, {email, code: digits}),
  });
  const isBusy = verification.isPending || verification.isSuccess;

  function submitCode(digits: string): void {
    if (digits.length < CODE_LENGTH) {
      setErrorMessage(t('account.errors.codeIncomplete'));
    } else if (!isBusy) {
      setErrorMessage(undefined);
      // These callbacks do not run once the user has left the screen.
      verification.mutate(digits, {
        onSuccess: onVerified,
        onError: error => setErrorMessage(formatSignInError(error, t)),
      });
    }
  }

  function handleChangeText(text: string): void {
    const digits = extractCode(text);
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === CODE_LENGTH && digits !== code) {
      submitCode(digits);
    }
  }

  function handleCodeSent(): void {
    handleChangeText('');
    showToast(t('account.code.resent'));
  }

  return (
    <Screen
      title={t('account.signIn')}
      footer={
        <Button
          label={t('account.code.confirm')}
          isLoading={isBusy}
          onPress={() => submitCode(code)}
        />
      }>
      <ScrollBody>
        <IntroHeader
          icon="email-fast-outline"
          title={t('account.code.title')}
          message={t('account.code.message', {email})}
        />
        <Card>
          {/* No `maxLength`: it would cut pasted text before the code is extracted. */}
          <TextField
            label={t('account.code.label')}
            hint={t('account.code.hint')}
            error={errorMessage}
            autoFocus
            autoComplete="one-time-code"
            inputMode="numeric"
            enterKeyHint="done"
            placeholder={'•'.repeat(CODE_LENGTH)}
            value={code}
            onChangeText={handleChangeText}
            onSubmitEditing={() => submitCode(code)}
            style={styles.code}
          />
        </Card>
        <Notice tone="info" icon="email-search-outline" message={t('account.code.help')} />
        <ResendButton email={email} isCodeNew={isCodeNew} onSent={handleCodeSent} />
        <Button
          variant="text"
          isCompact
          label={t('account.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontSize: typography.headline.fontSize,
    fontWeight: typography.headline.fontWeight,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
