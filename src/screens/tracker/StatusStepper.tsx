import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ApplicationStatus} from '../../api/types';
import {AppText} from '../../components/AppText';
import {layout, radius, useTheme} from '../../theme';

const STEP_NAMES = ['plan', 'apply', 'submit', 'result'] as const;
const STEP_INDEXES = {planned: 0, inProgress: 1, submitted: 2, accepted: 3, rejected: 3};

/** Decorative: the status pill carries the same information for screen readers. */
export function StatusStepper({
  status,
}: {
  status: Exclude<ApplicationStatus, 'withdrawn'>;
}): ReactNode {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  return (
    <View aria-hidden style={[layout.tightRow, styles.steps]}>
      {STEP_NAMES.map((name, index) => {
        const isReached = index <= STEP_INDEXES[status];
        const backgroundColor = isReached ? colors.primary : tones.neutral.container;
        return (
          <View key={name} style={[layout.fill, layout.tightStack]}>
            <View style={[styles.bar, {backgroundColor}]} />
            <AppText
              variant={isReached ? 'captionStrong' : 'caption'}
              tone={isReached ? 'primary' : 'neutral'}
              maxFontSizeMultiplier={1.3}
              isCentered>
              {t(`tracker.stages.${name}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {alignItems: 'flex-start'},
  bar: {height: 6, borderRadius: radius.pill},
});
