import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {CardList} from '../../components/CardList';
import type {ChatMessage} from '../../domain/advisor/chat';
import {getLocalDate, type IsoDate} from '../../domain/dates';
import {layout, spacing} from '../../theme';
import {DateSeparator} from './DateSeparator';
import {QuestionRow} from './QuestionRow';
import {ReplyRow} from './ReplyRow';
import type {Chat} from './useChat';

function getMessageDate(message: ChatMessage): IsoDate {
  return getLocalDate(new Date(message.createdAt));
}

export function ChatThread({chat, header}: {chat: Chat; header: ReactElement}): ReactNode {
  const {messages} = chat;
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  // A reply with its cards can be taller than the screen, so the list scrolls to its question.
  const lastQuestionIndex = Math.max(0, messages.map(({role}) => role).lastIndexOf('user'));
  const [initial] = useState({messages, scrollIndex: lastQuestionIndex || undefined});

  useEffect(() => {
    if (messages !== initial.messages && lastQuestionIndex > 0) {
      listRef.current?.scrollToIndex({index: lastQuestionIndex, viewOffset: -spacing.md});
    }
  }, [messages, initial, lastQuestionIndex, chat.pendingQuestionId]);

  return (
    <CardList
      ref={listRef}
      data={messages}
      initialScrollIndex={initial.scrollIndex}
      initialScrollIndexParams={{viewOffset: -spacing.md}}
      keyExtractor={message => message.id}
      getItemType={message => message.role}
      ListHeaderComponent={header}
      renderItem={({item: message, index}) => {
        const previousMessage = messages[index - 1];
        const date = getMessageDate(message);
        return (
          <View style={layout.stack}>
            {(!previousMessage || getMessageDate(previousMessage) !== date) && (
              <DateSeparator date={date} />
            )}
            {message.role === 'user' ? (
              <QuestionRow question={message} chat={chat} />
            ) : (
              <ReplyRow reply={message} />
            )}
          </View>
        );
      }}
    />
  );
}
