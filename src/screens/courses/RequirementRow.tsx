import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import type {DisplayRequirement} from '../../domain/anyTwoRule';
import {describeRequirement} from '../../i18n/requirementText';
import {layout, typography, type Tone} from '../../theme';

interface RequirementRowProps {
  requirement: DisplayRequirement;
  /** Further lines under the minimum. */
  notes: string[];
}

export function RequirementRow({requirement, notes}: RequirementRowProps): ReactNode {
  const {t} = useTranslation();
  const {name, minimum, actual, alternatives} = describeRequirement(requirement, t);
  const {isMet} = requirement;
  const unmetTone: Tone = requirement.kind === 'score' ? 'warning' : 'danger';
  return (
    <View accessible style={[layout.row, styles.row]}>
      {isMet === null ? (
        <Icon name="circle-medium" />
      ) : (
        <View
          role="img"
          aria-label={t(isMet ? 'courses.requirements.met' : 'courses.requirements.unmet')}>
          <Icon
            name={isMet ? 'check-circle' : 'alert-circle'}
            tone={isMet ? 'success' : unmetTone}
          />
        </View>
      )}
      <View style={layout.fill}>
        <View style={[layout.spreadRow, styles.row]}>
          <View style={layout.fill}>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText>{t('courses.requirements.minimum', {minimum})}</AppText>
          </View>
          {isMet !== null && (
            <View style={styles.result}>
              {actual !== null && (
                <AppText variant="caption" tone="neutral" style={styles.resultText}>
                  {t('courses.requirements.actual')}
                </AppText>
              )}
              <AppText
                variant="bodyStrong"
                tone={isMet ? 'success' : unmetTone}
                style={styles.resultText}>
                {actual ?? t('courses.requirements.notTaken')}
              </AppText>
            </View>
          )}
        </View>
        {[...alternatives, ...notes].map(note => (
          <AppText key={note} variant="caption" tone="neutral">
            {note}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  result: {maxWidth: '40%'},
  resultText: {textAlign: 'right', lineHeight: typography.body.lineHeight},
});
