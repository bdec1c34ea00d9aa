import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';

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
  const heightRef = useRef(0);
  // A reply with its cards can be taller than the screen, so the list scrolls to its question.
  const lastQuestionIndex = Math.max(0, messages.map(({role}) => role).lastIndexOf('user'));
  const [initial] = useState({messages, scrollIndex: lastQuestionIndex || undefined});

  useEffect(() => {
    if (messages !== initial.messages && lastQuestionIndex > 0) {
      listRef.current?.scrollToIndex({index: lastQuestionIndex, viewOffset: -spacing.md});
    }
  }, [messages, initial, lastQuestionIndex, chat.pendingQuestionId]);

  /** Keeps the lowest visible message in view when the keyboard or a notice shortens the list. */
  function handleLayout({nativeEvent}: LayoutChangeEvent): void {
    const lostHeight = heightRef.current - nativeEvent.layout.height;
    heightRef.current = nativeEvent.layout.height;
    const list = listRef.current;
    // A hidden tab can report a height of 0.
    if (list && lostHeight > 0 && heightRef.current > 0) {
      list.scrollToOffset({offset: list.getAbsoluteLastScrollOffset() + lostHeight});
    }
  }

  return (
    <View style={layout.fill} onLayout={handleLayout}>
      <CardList
        ref={listRef}
        data={messages}
        initialScrollIndex={initial.scrollIndex}
        initialScrollIndexParams={{viewOffset: -spacing.md}}
        keyExtractor={message => message.id}
        getItemType={message => message.role}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        renderItem={({item: message, index}) => {
          const previousMessage = messages[index - 1];
          const date = getMessageDate(message);
          return (
            <View style={[layout.stack, index === messages.length - 1 && styles.lastRow]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  // `scrollToIndex` stops short of the list's own bottom padding, so the last row holds it.
  content: {paddingBottom: 0},
  lastRow: {paddingBottom: spacing.md},
});
