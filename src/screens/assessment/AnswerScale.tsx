import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {layout, spacing, useTheme} from '../../theme';
import type {ItemKind} from './items';

const OPTIONS = [
  {answer: 5, icon: 'emoticon-excited-outline'},
  {answer: 4, icon: 'emoticon-happy-outline'},
  {answer: 3, icon: 'emoticon-neutral-outline'},
  {answer: 2, icon: 'emoticon-confused-outline'},
  {answer: 1, icon: 'emoticon-sad-outline'},
] as const;

interface AnswerScaleProps {
  kind: ItemKind;
  selectedAnswer: number | undefined;
  isCompact: boolean;
  onSelect: (answer: number) => void;
}

export function AnswerScale({
  kind,
  selectedAnswer,
  isCompact,
  onSelect,
}: AnswerScaleProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const selectedColors = {backgroundColor: colors.tint, borderColor: colors.primary};
  return (
    <View
      role="radiogroup"
      aria-label={t(`assessment.prompts.${kind}`)}
      style={isCompact ? layout.tightStack : layout.stack}>
      {OPTIONS.map(({answer, icon}) => {
        const isSelected = answer === selectedAnswer;
        return (
          <Card
            key={answer}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(answer)}
            style={[
              layout.row,
              styles.option,
              isCompact && styles.compact,
              isSelected && selectedColors,
            ]}>
            <Icon name={icon} size={26} tone="primary" />
            <AppText variant="subtitle" style={layout.fill}>
              {t(`assessment.answers.${kind}.${answer}`)}
            </AppText>
            {isSelected && <Icon name="check-circle" tone="primary" />}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {paddingHorizontal: spacing.lg, paddingVertical: spacing.lg},
  compact: {paddingVertical: spacing.sm},
});
