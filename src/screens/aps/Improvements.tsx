import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {Resource} from '../../api/types';
import {AppText} from '../../components/AppText';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {TextLink} from '../../components/TextLink';
import {Tile} from '../../components/Tile';
import {GuideCard} from '../../containers/recordCards/GuideCard';
import type {Improvement} from '../../domain/improvements';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {layout, spacing, useTheme} from '../../theme';

function ImprovementRow({improvement}: {improvement: Improvement}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {subjectCode, increase, targetPercent, openedCourses} = improvement;
  const subject = t(`subjects.${subjectCode}`);
  return (
    <ListRow
      title={t('aps.improvements.opens', {increase, subject, count: openedCourses.length})}
      leading={<IconTile icon="trending-up" tone="warning" />}
      onPress={() =>
        navigation.navigate('CourseList', {
          title: t('aps.improvements.listTitle', {subject, percent: targetPercent}),
          courseIds: openedCourses.map(({id}) => id),
        })
      }
    />
  );
}

interface ImprovementsProps {
  /** Best first. Null while they are being computed. */
  improvements: Improvement[] | null;
  /** The guide on improving matric results, unless it has been retired. */
  guide: Resource | undefined;
}

export function Improvements({improvements, guide}: ImprovementsProps): ReactNode {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const openRecord = useOpenRecord();
  const [isExpanded, setIsExpanded] = useState(false);
  if (improvements?.length === 0) {
    return guide && <GuideCard guide={guide} />;
  }
  const hiddenCount = improvements ? improvements.length - 1 : 0;
  return (
    <RowGroup>
      {improvements === null && (
        <View style={[layout.row, styles.placeholder]}>
          <Tile tone="warning">
            <ActivityIndicator aria-hidden color={tones.warning.foreground} />
          </Tile>
          <AppText tone="neutral" style={layout.fill}>
            {t('aps.improvements.loading')}
          </AppText>
        </View>
      )}
      {improvements?.slice(0, isExpanded ? undefined : 1).map(improvement => (
        <ImprovementRow key={improvement.subjectCode} improvement={improvement} />
      ))}
      {(guide || hiddenCount > 0) && (
        <View style={[layout.spreadRow, styles.links]}>
          {guide && (
            <TextLink
              label={t('aps.improvements.guide')}
              onPress={() => openRecord({kind: 'resource', id: guide.id})}
            />
          )}
          {hiddenCount > 0 && (
            <TextLink
              label={
                isExpanded
                  ? t('aps.improvements.collapse')
                  : t('aps.improvements.expand', {count: hiddenCount})
              }
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  // The height of the row that replaces it, so that the list below does not move.
  placeholder: {paddingVertical: spacing.sm},
  links: {flexWrap: 'wrap', rowGap: 0},
});
