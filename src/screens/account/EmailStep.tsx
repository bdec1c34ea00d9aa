import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Checkbox} from '../../components/Checkbox';
import {FieldError} from '../../components/FieldError';
import {IconRow} from '../../components/IconRow';
import {RowGroup} from '../../components/RowGroup';
import {ScrollBody} from '../../components/ScrollBody';
import {TextField} from '../../components/TextField';
import {PrivacyRow} from '../../containers/PrivacyRow';
import {Screen} from '../../containers/Screen';
import {parseEmail} from '../../domain/signIn';
import type {RootState} from '../../store';
import {useAppSelector} from '../../store/hooks';
import {selectOnboardingDraft} from '../../store/onboardingDraft';
import {selectProfile} from '../../store/profile';
import {selectHasSessionExpired} from '../../store/session';
import type {CodeTarget} from './CodeStep';
import {IntroHeader} from './IntroHeader';
import {formatSignInError} from './signInErrorText';
import {useCodeRequest} from './useCodeRequest';

export interface EmailValues {
  emailText: string;
  hasAgreed: boolean;
}

interface EmailStepProps {
  values: EmailValues;
  onChange: (values: EmailValues) => void;
  onContinue: (codeTarget: CodeTarget) => void;
}

/** A user who has not chosen a role yet may be a learner. */
function selectNeedsAgreement(state: RootState): boolean {
  const {role} = selectProfile(state) ?? selectOnboardingDraft(state);
  return role === 'learner' || role === null;
}

export function EmailStep({values, onChange, onContinue}: EmailStepProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasExpired = useAppSelector(selectHasSessionExpired);
  const needsAgreement = useAppSelector(selectNeedsAgreement);
  const codeRequest = useCodeRequest();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const email = parseEmail(values.emailText);
  const isAgreementMissing = needsAgreement && !values.hasAgreed;
  const introKey = hasExpired ? 'account.expired' : 'account.email';

  function submitForm({isCodeNew}: {isCodeNew: boolean}): void {
    setIsSubmitted(true);
    if (email === null || codeRequest.isPending) {
      return;
    }
    if (isAgreementMissing) {
      // On a small phone the keyboard hides the checkbox.
      Keyboard.dismiss();
    } else if (isCodeNew) {
      codeRequest.mutate(email, {onSuccess: () => onContinue({email, isCodeNew})});
    } else {
      onContinue({email, isCodeNew});
    }
  }

  function getEmailError(): string | undefined {
    if (isSubmitted && email === null) {
      return t('account.errors.invalidEmail');
    }
    const hasFailed = codeRequest.isError && codeRequest.variables === email;
    return hasFailed ? formatSignInError(codeRequest.error, t) : undefined;
  }

  return (
    <Screen
      title={t('account.signIn')}
      footer={
        <>
          {isSubmitted && isAgreementMissing && (
            <FieldError message={t('account.errors.agreementMissing')} />
          )}
          <Button
            label={t('account.email.send')}
            isLoading={codeRequest.isPending}
            onPress={() => submitForm({isCodeNew: true})}
          />
          {hasExpired && (
            <Button
              variant="text"
              label={t('account.expired.continue')}
              onPress={navigation.goBack}
            />
          )}
        </>
      }>
      <ScrollBody>
        <IntroHeader
          icon={hasExpired ? 'lock-clock' : 'cloud-upload-outline'}
          title={t(`${introKey}.title`)}
          message={t(`${introKey}.message`)}
        />
        <Card>
          <TextField
            icon="email-outline"
            label={t('account.email.label')}
            hint={t('account.email.hint')}
            placeholder={t('account.email.placeholder')}
            error={getEmailError()}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
            value={values.emailText}
            onChangeText={emailText => onChange({...values, emailText})}
            onSubmitEditing={() => submitForm({isCodeNew: true})}
          />
          {needsAgreement && (
            <Checkbox
              label={t('account.email.agreement')}
              isChecked={values.hasAgreed}
              onChange={hasAgreed => onChange({...values, hasAgreed})}
            />
          )}
        </Card>
        <RowGroup>
          {/* A phone with little memory can end the app while the user reads the mail. */}
          <IconRow
            icon="form-textbox-password"
            tone="info"
            title={t('account.email.haveCode')}
            onPress={() => submitForm({isCodeNew: false})}
          />
          <PrivacyRow />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
