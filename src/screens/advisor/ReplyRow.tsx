import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {RecordCard} from '../../containers/recordCards/RecordCard';
import type {Reply} from '../../domain/advisor/chat';
import {parseReply, type ReplyBlock} from '../../domain/advisor/replyMarkup';
import {layout, spacing} from '../../theme';
import {Bubble} from './Bubble';

function TextBlock({marker, isIndented, spans}: ReplyBlock): ReactNode {
  return (
    <View style={[styles.block, isIndented && styles.indented]}>
      {marker !== null && (
        <AppText variant="bodyLarge" tone="primary" style={styles.bold}>
          {marker}
        </AppText>
      )}
      <AppText variant="bodyLarge" selectable style={layout.shrink}>
        {spans.map(({text, isBold}, index) => (
          <AppText key={index} variant="bodyLarge" style={isBold && styles.bold}>
            {text}
          </AppText>
        ))}
      </AppText>
    </View>
  );
}

export const ReplyRow = memo(({reply}: {reply: Reply}): ReactNode => (
  <View style={layout.stack}>
    <Bubble author="assistant">
      {parseReply(reply.text).map((block, index) => (
        <TextBlock key={index} {...block} />
      ))}
    </Bubble>
    {reply.references.map((reference, index) => (
      <RecordCard key={index} {...reference} />
    ))}
  </View>
));

const styles = StyleSheet.create({
  block: {flexDirection: 'row', gap: spacing.sm},
  indented: {paddingLeft: spacing.lg},
  bold: {fontWeight: '700'},
});
