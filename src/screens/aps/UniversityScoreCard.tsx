import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {Monogram} from '../../components/Monogram';
import {ProgressBar} from '../../components/ProgressBar';
import {getMaximumScore} from '../../domain/admissionScore';
import type {MethodScore, UniversityScore} from '../../domain/universityScores';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {layout} from '../../theme';

function OtherScores({scores}: {scores: MethodScore[]}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <Divider />
      <View style={layout.tightStack}>
        <AppText variant="captionStrong" tone="neutral">
          {t('aps.universities.someCourses')}
        </AppText>
        {scores.map(({method, score}) => (
          <View key={method} style={layout.spreadRow}>
            <AppText style={layout.fill}>{t(`admission.scales.${method}`)}</AppText>
            <AppText variant="bodyStrong" tone="primary">
              {t('admission.scoreOutOf', {score, maximum: getMaximumScore(method)})}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

export const UniversityScoreCard = memo(
  ({institution, method, score, otherScores}: UniversityScore): ReactNode => {
    const {t} = useTranslation();
    const openRecord = useOpenRecord();
    const maximum = getMaximumScore(method);
    const scaleName = t(`admission.scales.${method}`);
    return (
      <Card
        onPress={() => openRecord({kind: 'institution', id: institution.id})}
        style={styles.card}>
        <View style={layout.row}>
          <Monogram institution={institution} />
          <View style={layout.fill}>
            <AppText variant="subtitle">{institution.name}</AppText>
            <AppText tone="neutral">{scaleName}</AppText>
          </View>
          <View style={styles.score}>
            <AppText variant="headline" tone="primary" maxFontSizeMultiplier={1.4}>
              {score}
            </AppText>
            <AppText variant="caption" tone="neutral">
              {t('common.outOf', {maximum})}
            </AppText>
          </View>
        </View>
        <View aria-hidden>
          <ProgressBar label={scaleName} fraction={score / maximum} />
        </View>
        <AppText variant="caption" tone="neutral">
          {t(`aps.methods.${method}`)}
        </AppText>
        {otherScores.length > 0 && <OtherScores scores={otherScores} />}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: {gap: 10},
  score: {alignItems: 'flex-end'},
});
