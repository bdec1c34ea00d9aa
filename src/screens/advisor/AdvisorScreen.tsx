import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconLabel} from '../../components/IconLabel';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/ScrollBody';
import {Toggle} from '../../components/Toggle';
import {Screen} from '../../containers/Screen';
import {joinDetails} from '../../i18n/format';
import type {TabScreenProps} from '../../navigation/types';
import {createQuestion} from '../../services/advisor';
import {selectSharedProfile, setUseProfileInAdvisor} from '../../store/advisor';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {ChatOptions} from './ChatOptions';
import {ChatThread} from './ChatThread';
import {Composer} from './Composer';
import {StarterQuestions} from './StarterQuestions';
import {useChat} from './useChat';
import {useRouteQuestion} from './useRouteQuestion';

export function AdvisorScreen(props: TabScreenProps<'Advisor'>): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectSharedProfile);
  const chat = useChat();
  useRouteQuestion(props, chat);

  function submitText(text: string): void {
    chat.submitQuestion(createQuestion({text}));
  }

  const hasMessages = chat.messages.length > 0;
  const disclaimer = <Notice tone="info" message={t('advisor.disclaimer')} />;
  const sharedDetails =
    profile &&
    joinDetails(
      t(`common.roles.${profile.role}`),
      profile.grade !== null && t('common.grade', {grade: profile.grade}),
      profile.aps && t('advisor.profile.aps', {total: profile.aps.total}),
      profile.savedItems.length > 0 &&
        t('advisor.profile.savedItems', {count: profile.savedItems.length}),
    );
  return (
    <Screen
      title={t('common.tabs.Advisor')}
      headerActions={
        <>
          <View style={styles.toggle}>
            <Toggle
              label={t('advisor.profile.toggle')}
              value={profile !== null}
              onChange={value => dispatch(setUseProfileInAdvisor(value))}
            />
          </View>
          <ChatOptions hasMessages={hasMessages} />
        </>
      }
      headerControls={
        sharedDetails !== null && (
          <IconLabel
            icon="account-check-outline"
            tone="primary"
            label={t('advisor.profile.sharing', {details: sharedDetails})}
          />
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
});
