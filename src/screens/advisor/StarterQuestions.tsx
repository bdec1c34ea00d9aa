import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Role} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {RowGroup} from '../../components/RowGroup';
import {SectionHeader} from '../../components/SectionHeader';
import {Touchable} from '../../components/Touchable';
import {useAppSelector} from '../../store/hooks';
import {selectProfile, selectRole} from '../../store/profile';
import {layout, spacing, useTheme} from '../../theme';
import type {Appearance} from '../../theme/appearance';

const LAST_SUBJECT_CHOICE_GRADE = 10;

const STARTER_APPEARANCE = {
  subjects: {icon: 'sign-direction', tone: 'warning'},
  mathematics: {icon: 'calculator-variant', tone: 'info'},
  careers: {icon: 'briefcase', tone: 'rose'},
  courses: {icon: 'school', tone: 'primary'},
  nsfas: {icon: 'hand-coin', tone: 'success'},
  bursaries: {icon: 'hand-coin', tone: 'success'},
  tvet: {icon: 'tools', tone: 'violet'},
  matric: {icon: 'trending-up', tone: 'warning'},
  aps: {icon: 'speedometer', tone: 'info'},
  learnerships: {icon: 'briefcase', tone: 'rose'},
  postgraduate: {icon: 'hand-coin', tone: 'success'},
  careerChange: {icon: 'swap-horizontal-bold', tone: 'success'},
  mba: {icon: 'certificate', tone: 'violet'},
  abroad: {icon: 'airplane', tone: 'info'},
} satisfies Record<string, Appearance>;

type StarterKey = keyof typeof STARTER_APPEARANCE;

const SUBJECT_CHOICE_STARTERS: StarterKey[] = ['subjects', 'mathematics', 'careers', 'tvet'];
const STARTERS_BY_ROLE: Record<Role, StarterKey[]> = {
  learner: ['courses', 'nsfas', 'tvet', 'matric'],
  parent: ['subjects', 'aps', 'nsfas', 'tvet'],
  teacher: ['aps', 'subjects', 'bursaries', 'tvet'],
  graduate: ['learnerships', 'postgraduate', 'tvet', 'abroad'],
  professional: ['careerChange', 'mba', 'abroad', 'careers'],
};

interface StarterQuestionsProps {
  isDisabled: boolean;
  onSelect: (text: string) => void;
}

/** The empty chat: an introduction, and questions that suit the user's role. */
export function StarterQuestions({isDisabled, onSelect}: StarterQuestionsProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const role = useAppSelector(selectRole);
  const grade = useAppSelector(state => selectProfile(state)?.grade ?? null);
  const isChoosingSubjects = grade !== null && grade <= LAST_SUBJECT_CHOICE_GRADE;
  const starterKeys = isChoosingSubjects ? SUBJECT_CHOICE_STARTERS : STARTERS_BY_ROLE[role];
  return (
    <>
      <Card variant="hero" style={layout.row}>
        <View style={[layout.fill, layout.tightStack]}>
          <AppText role="heading" variant="title" color={colors.onHero}>
            {t('advisor.welcome.title')}
          </AppText>
          <AppText color={colors.onHeroMuted}>{t('advisor.welcome.message')}</AppText>
        </View>
        <Icon name="forum" size={48} color={colors.accent} />
      </Card>
      <SectionHeader title={t('advisor.welcome.starters')} />
      <RowGroup>
        {starterKeys.map(key => (
          <Touchable
            key={key}
            disabled={isDisabled}
            onPress={() => onSelect(t(`advisor.starters.${key}`))}
            style={[layout.row, styles.starter]}>
            <IconTile {...STARTER_APPEARANCE[key]} size={40} />
            <AppText variant="bodyStrong" style={layout.fill}>
              {t(`advisor.starters.${key}`)}
            </AppText>
            <Icon name="arrow-right" size={20} tone="primary" />
          </Touchable>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  starter: {paddingVertical: spacing.sm},
});
