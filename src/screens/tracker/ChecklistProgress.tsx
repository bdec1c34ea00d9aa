import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ChecklistItem} from '../../api/types';
import {IconLabel} from '../../components/IconLabel';
import {ProgressBar} from '../../components/ProgressBar';
import {countDoneItems} from '../../domain/applications';
import {layout} from '../../theme';

/** `checklist` must not be empty. */
export function ChecklistProgress({checklist}: {checklist: ChecklistItem[]}): ReactNode {
  const {t} = useTranslation();
  const doneCount = countDoneItems(checklist);
  const total = checklist.length;
  return (
    <View style={[layout.row, styles.progress]}>
      <View style={layout.fill}>
        <ProgressBar label={t('tracker.checklist.title')} fraction={doneCount / total} />
      </View>
      <IconLabel
        icon="checkbox-marked-outline"
        label={t('tracker.checklist.progress', {doneCount, total})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {flexGrow: 1, minWidth: '55%'},
});
