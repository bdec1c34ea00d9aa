import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ApiErrorCode} from '../../api/client';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {TextLink} from '../../components/TextLink';
import type {Question} from '../../domain/advisor/chat';
import {layout, spacing, useTheme} from '../../theme';
import {Bubble} from './Bubble';
import {TypingIndicator} from './TypingIndicator';
import type {Chat} from './useChat';

// Shorter than `errors.api`, whose messages would repeat the retry link beside them.
const FAILURE_KEYS: Partial<
  Record<ApiErrorCode, 'connection' | 'timeout' | 'unavailable' | 'busy'>
> = {
  no_connection: 'connection',
  unexpected_response: 'connection',
  timeout: 'timeout',
  advisor_timeout: 'timeout',
  advisor_invalid_reply: 'unavailable',
  advisor_unavailable: 'unavailable',
  service_unavailable: 'unavailable',
  rate_limited: 'busy',
};

export function QuestionRow({question, chat}: {question: Question; chat: Chat}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isPending = question.id === chat.pendingQuestionId;
  const errorCode = chat.failure?.questionId === question.id ? chat.failure.errorCode : null;
  const failureKey = (errorCode && FAILURE_KEYS[errorCode]) ?? 'notSent';
  return (
    <View>
      <Bubble author="user">
        <AppText variant="bodyLarge" color={colors.onPrimary} selectable>
          {question.text}
        </AppText>
        {question.reflectionId !== undefined && (
          <View style={layout.tightRow}>
            <Icon name="paperclip" size={16} color={colors.onPrimary} />
            <AppText variant="captionStrong" color={colors.onPrimary} style={layout.shrink}>
              {t('advisor.reflectionAttached')}
            </AppText>
          </View>
        )}
      </Bubble>
      {question.failed && isPending && <TypingIndicator />}
      {question.failed && !isPending && (
        <View style={[layout.wrapRow, styles.failure]}>
          <View style={[layout.tightRow, styles.cause]}>
            <Icon name="alert-circle" size={16} tone="danger" />
            <AppText role="alert" aria-live="polite" tone="danger" style={layout.shrink}>
              {t(`advisor.failures.${failureKey}`)}
            </AppText>
          </View>
          {chat.canSend && (
            <TextLink
              tone="danger"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => chat.submitQuestion(question)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {justifyContent: 'flex-end', rowGap: 0},
  cause: {flexShrink: 1, paddingVertical: spacing.xs},
});
