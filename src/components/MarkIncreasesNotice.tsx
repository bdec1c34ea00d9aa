import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {MarkIncrease} from '../domain/markIncreases';
import {formatSubjectName} from '../i18n/admissionText';
import {layout, spacing} from '../theme';
import {AppText} from './AppText';
import {Notice} from './Notice';

interface MarkIncreasesNoticeProps {
  title: string;
  increases: MarkIncrease[];
}

export function MarkIncreasesNotice({title, increases}: MarkIncreasesNoticeProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="trending-up"
      title={title}
      message={t('courses.closestWay.message', {count: increases.length})}>
      {increases.map(({subjectCode, increase, targetPercent}) => (
        <View key={subjectCode} accessible style={[layout.spreadRow, styles.row]}>
          <AppText tone="warning" style={styles.subject}>
            {formatSubjectName(subjectCode, t)}
          </AppText>
          <AppText variant="bodyStrong" tone="warning" style={layout.shrink}>
            {t('courses.closestWay.increase', {increase, targetPercent})}
          </AppText>
        </View>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap', rowGap: 0, marginTop: spacing.xs},
  subject: {flexGrow: 1, flexBasis: '40%'},
});
