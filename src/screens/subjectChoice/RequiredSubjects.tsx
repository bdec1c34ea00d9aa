import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Course} from '../../api/types';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {SectionHeader} from '../../components/SectionHeader';
import {
  hasCompulsorySubjects,
  listChosenCodes,
  type ChosenSubjects,
} from '../../domain/chosenSubjects';
import {analyseSubjectChoice, listRequiredSubjects} from '../../domain/subjectChoice';
import {joinDetails} from '../../i18n/format';
import {layout} from '../../theme';
import {CourseFractionRow} from './CourseFractionRow';
import {OpenTotal} from './OpenTotal';
import {formatOpenCount, groupNeedsByLabel} from './subjectChoiceText';
import {useOpenCourseList} from './useOpenCourseList';

/** The subjects that undergraduate `courses` need, compared with the learner's choice. */
export function RequiredSubjects({
  courses,
  choice,
}: {
  courses: Course[];
  choice: ChosenSubjects;
}): ReactNode {
  const {t} = useTranslation();
  const openCourseList = useOpenCourseList();
  const needGroups = groupNeedsByLabel(listRequiredSubjects(courses), t);
  const analysis = hasCompulsorySubjects(choice)
    ? analyseSubjectChoice(courses, listChosenCodes(choice))
    : null;
  const closedGroups = groupNeedsByLabel(analysis?.missingSubjects ?? [], t);

  if (needGroups.length === 0) {
    return <Notice tone="info" message={t('subjectChoice.target.noNeeds')} />;
  }
  return (
    <>
      {analysis && (
        <Card style={layout.tightStack}>
          <OpenTotal label={formatOpenCount(analysis, t)} availability={analysis} />
        </Card>
      )}
      <SectionHeader title={t('subjectChoice.target.needs')} />
      <RowGroup>
        {needGroups.map(({subjectLabel, courses: groupCourses}) => {
          const closedCount =
            closedGroups.find(group => group.subjectLabel === subjectLabel)?.courses.length ?? 0;
          const isMissing = closedCount > 0;
          return (
            <CourseFractionRow
              key={subjectLabel}
              leading={
                analysis && (
                  <Icon
                    name={isMissing ? 'alert-circle-outline' : 'check-circle'}
                    tone={isMissing ? 'warning' : 'success'}
                  />
                )
              }
              title={subjectLabel}
              detail={joinDetails(
                t('subjectChoice.results.fraction', {
                  part: groupCourses.length,
                  count: courses.length,
                }),
                isMissing && t('subjectChoice.target.closed', {count: closedCount}),
              )}
              fraction={groupCourses.length / courses.length}
              trailingIcon="chevron-right"
              onPress={() =>
                openCourseList(
                  t('subjectChoice.results.needs', {subject: subjectLabel}),
                  groupCourses,
                )
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
