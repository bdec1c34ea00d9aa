import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/ScrollBody';
import {Screen} from '../../containers/Screen';
import {useScaledWindowWidth} from '../../hooks/useScaledWindowWidth';
import type {TabScreenProps} from '../../navigation/types';
import {createQuestion} from '../../services/advisor';
import {selectSharedProfile} from '../../store/advisor';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {ChatOptions} from './ChatOptions';
import {ChatThread} from './ChatThread';
import {Composer} from './Composer';
import {ProfileToggle, SharedProfileLabel} from './ProfileSharing';
import {StarterQuestions} from './StarterQuestions';
import {useChat} from './useChat';
import {useRouteQuestion} from './useRouteQuestion';

// Below this width, the longest translated title does not fit beside the toggle.
const SINGLE_ROW_HEADER_MIN_WIDTH = 375;

export function AdvisorScreen(props: TabScreenProps<'Advisor'>): ReactNode {
  const {t} = useTranslation();
  const isNarrow = useScaledWindowWidth() < SINGLE_ROW_HEADER_MIN_WIDTH;
  const isProfileShared = useAppSelector(selectSharedProfile) !== null;
  const chat = useChat();
  useRouteQuestion(props, chat);

  function submitText(text: string): void {
    chat.submitQuestion(createQuestion({text}));
  }

  const hasMessages = chat.messages.length > 0;
  const disclaimer = <Notice tone="info" message={t('advisor.disclaimer')} />;
  return (
    <Screen
      title={t('common.tabs.Advisor')}
      headerActions={
        <>
          {!isNarrow && (
            <View style={styles.toggle}>
              <ProfileToggle />
            </View>
          )}
          <ChatOptions hasMessages={hasMessages} />
        </>
      }
      headerControls={
        (isNarrow || isProfileShared) && (
          <View style={isNarrow && styles.controls}>
            {isNarrow && <ProfileToggle />}
            <SharedProfileLabel />
          </View>
        )
      }
      footer={<Composer quota={chat.quota} canSend={chat.canSend} onSend={submitText} />}>
      {hasMessages ? (
        <ChatThread chat={chat} header={disclaimer} />
      ) : (
        <ScrollBody keyboardDismissMode="on-drag">
          {disclaimer}
          <StarterQuestions isDisabled={!chat.canSend} onSelect={submitText} />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toggle: {maxWidth: '50%'},
  controls: {marginTop: -spacing.sm, marginBottom: -spacing.sm},
});
