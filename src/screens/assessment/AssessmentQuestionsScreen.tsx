import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EnterTransition} from '../../components/EnterTransition';
import {IconTile} from '../../components/IconTile';
import {ScrollBody} from '../../components/ScrollBody';
import {StepProgress} from '../../components/StepProgress';
import {Screen} from '../../containers/Screen';
import {getItemCode, ITEM_COUNT} from '../../domain/assessment';
import type {RootScreenProps} from '../../navigation/types';
import {layout, spacing} from '../../theme';
import {AnswerScale} from './AnswerScale';
import {INTEREST_APPEARANCE} from './interests';
import {ASSESSMENT_ITEMS} from './items';
import {useQuestionnaire} from './useQuestionnaire';

// In a shorter window the full layout would hide the negative options, and so bias the answers.
const FULL_LAYOUT_MIN_HEIGHT = 800;

export function AssessmentQuestionsScreen({
  navigation,
}: RootScreenProps<'AssessmentQuestions'>): ReactNode {
  const {t} = useTranslation();
  const {height, fontScale} = useWindowDimensions();
  const isCompact = height < FULL_LAYOUT_MIN_HEIGHT * fontScale;
  const closeQuestions = (): void => navigation.popTo('Assessment');
  const {itemIndex, answers, submitAnswer, showPreviousItem} = useQuestionnaire(closeQuestions);
  const {name, kind, icon} = ASSESSMENT_ITEMS[itemIndex]!;
  const {tone} = INTEREST_APPEARANCE[getItemCode(itemIndex)];
  const itemText = t(`assessment.items.${name}`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(itemText);
  }, [itemText]);

  return (
    <Screen
      title={t('assessment.title')}
      headerControls={
        <StepProgress
          label={t('assessment.question.position', {number: itemIndex + 1, total: ITEM_COUNT})}
          fraction={answers.length / ITEM_COUNT}
          action={{label: t('assessment.question.finishLater'), onPress: closeQuestions}}
        />
      }>
      <ScrollBody key={itemIndex}>
        <EnterTransition style={isCompact ? [layout.row, styles.compactItem] : styles.item}>
          <IconTile icon={icon} tone={tone} size={isCompact ? 48 : 88} />
          <View style={[layout.tightStack, layout.shrink]}>
            <AppText
              variant={isCompact ? 'body' : 'bodyLarge'}
              tone="neutral"
              isCentered={!isCompact}>
              {t(`assessment.prompts.${kind}`)}
            </AppText>
            <AppText
              role="heading"
              variant={isCompact ? 'title' : 'headline'}
              isCentered={!isCompact}>
              {itemText}
            </AppText>
          </View>
        </EnterTransition>
        <AnswerScale
          kind={kind}
          selectedAnswer={answers[itemIndex]}
          isCompact={isCompact}
          onSelect={submitAnswer}
        />
        {itemIndex > 0 && (
          <Button
            variant="text"
            isCompact
            icon="chevron-left"
            label={t('assessment.question.previous')}
            onPress={showPreviousItem}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

// Each `minHeight` fits three lines, so that the options keep their position from item to item.
const styles = StyleSheet.create({
  item: {minHeight: 220, alignItems: 'center', justifyContent: 'center', gap: spacing.md},
  compactItem: {minHeight: 100},
});
