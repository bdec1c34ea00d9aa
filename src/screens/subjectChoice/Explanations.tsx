import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {SectionHeader} from '../../components/SectionHeader';
import {GUIDE_IDS} from '../../domain/guideIds';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {layout} from '../../theme';

const EXPLANATIONS = [
  {guideName: 'choosingSubjects', icon: 'format-list-checks', tone: 'primary'},
  {guideName: 'mathematicsOrMathsLiteracy', icon: 'math-compass', tone: 'warning'},
  {guideName: 'tvetAfterGrade9', icon: 'tools', tone: 'violet'},
] as const;

export function Explanations(): ReactNode {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  return (
    <>
      <SectionHeader title={t('subjectChoice.explanations.title')} />
      {EXPLANATIONS.map(({guideName, ...appearance}) => (
        <Card
          key={guideName}
          onPress={() => openRecord({kind: 'resource', id: GUIDE_IDS[guideName]})}>
          <View style={layout.row}>
            <IconTile {...appearance} size={40} />
            <AppText variant="subtitle" style={layout.fill}>
              {t(`subjectChoice.explanations.${guideName}.title`)}
            </AppText>
          </View>
          <AppText>{t(`subjectChoice.explanations.${guideName}.message`)}</AppText>
          <View style={layout.tightRow}>
            <AppText variant="bodyStrong" tone="primary" style={layout.shrink}>
              {t(`subjectChoice.explanations.${guideName}.link`)}
            </AppText>
            <Icon name="chevron-right" size={18} tone="primary" />
          </View>
        </Card>
      ))}
    </>
  );
}
