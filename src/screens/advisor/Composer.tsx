import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, TextInput, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {FieldError} from '../../components/FieldError';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {MAX_MESSAGE_LENGTH} from '../../domain/advisor/chat';
import type {Quota} from '../../domain/advisor/quota';
import {countCharacters} from '../../domain/text';
import {joinDetails} from '../../i18n/format';
import {subscribeToForeground} from '../../platform/appState';
import {selectDraft, setDraft} from '../../store/advisor';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {layout, radius, spacing, typography, useTheme} from '../../theme';
import {AvailabilityNotice} from './AvailabilityNotice';

const CONTROL_SIZE = 48;

interface ComposerProps {
  quota: Quota | null;
  canSend: boolean;
  onSend: (text: string) => void;
}

export function Composer({quota, canSend, onSend}: ComposerProps): ReactNode {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  const dispatch = useAppDispatch();
  const [text, setText] = useState(useAppSelector(selectDraft));

  // Storing the draft rewrites the whole chat, so it happens on leaving the app, not on each key.
  const storeDraft = useEffectEvent(() => dispatch(setDraft(text)));
  useEffect(() => subscribeToForeground(() => storeDraft()), []);

  const message = text.trim();
  const characterCount = countCharacters(message);
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  function handleSend(): void {
    onSend(message);
    setText('');
    dispatch(setDraft(''));
    // The keyboard would leave a small phone no room for the reply.
    Keyboard.dismiss();
  }

  return (
    <View style={styles.composer}>
      <AvailabilityNotice quota={quota} />
      <View style={styles.inputRow}>
        {/* No `maxLength`: it counts an emoji twice and cuts pasted text without a message. */}
        <TextInput
          aria-label={t('advisor.composer.label')}
          placeholder={t('advisor.composer.placeholder')}
          placeholderTextColor={colors.mutedText}
          multiline
          value={text}
          onChangeText={setText}
          style={[
            styles.input,
            {
              color: colors.text,
              backgroundColor: colors.background,
              borderColor: isTooLong ? tones.danger.foreground : colors.border,
            },
          ]}
        />
        <Touchable
          aria-label={t('advisor.composer.send')}
          disabled={!canSend || characterCount === 0 || isTooLong}
          onPress={handleSend}
          style={[styles.sendButton, {backgroundColor: colors.primary}]}>
          <Icon name="send" color={colors.onPrimary} />
        </Touchable>
      </View>
      <View style={[layout.spreadRow, styles.status]}>
        <View style={layout.fill}>
          {isTooLong ? (
            <FieldError
              message={t('advisor.composer.tooLong', {count: characterCount - MAX_MESSAGE_LENGTH})}
            />
          ) : (
            <AppText variant="caption" tone="neutral" maxFontSizeMultiplier={1.4}>
              {joinDetails(
                quota &&
                  quota.remainingMessages > 0 &&
                  t('advisor.composer.remaining', {count: quota.remainingMessages}),
                t('advisor.composer.disclaimer'),
              )}
            </AppText>
          )}
        </View>
        {characterCount > 0 && (
          <AppText
            variant="caption"
            tone={isTooLong ? 'danger' : 'neutral'}
            maxFontSizeMultiplier={1.4}>
            {t('advisor.composer.counter', {length: characterCount, maximum: MAX_MESSAGE_LENGTH})}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {gap: spacing.sm, marginBottom: -spacing.xs},
  inputRow: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_SIZE,
    maxHeight: 112,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
    borderWidth: 1,
    borderRadius: radius.header,
    fontSize: typography.bodyLarge.fontSize,
  },
  sendButton: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  status: {paddingHorizontal: spacing.xs},
});
