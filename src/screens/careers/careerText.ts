import type {TFunction} from 'i18next';

import type {Career} from '../../api/types';
import {splitLines} from '../../domain/lines';
import {formatDemand} from '../../i18n/catalogueText';
import {formatRand} from '../../i18n/format';
import {formatBold, formatBulletList, joinParagraphs} from '../../i18n/shareMessage';

export function formatCareerMessage(career: Career, t: TFunction): string {
  return joinParagraphs(
    [formatBold(career.title), career.summary],
    [
      t('careers.salary.range', {
        minimum: formatRand(career.salaryMinZar),
        maximum: formatRand(career.salaryMaxZar),
      }),
      formatDemand(career, t),
    ],
    formatBulletList(t('careers.tasks'), splitLines(career.tasks)),
    formatBulletList(t('careers.route.title'), [
      career.schoolSubjects !== null && `${t('careers.route.subjects')}: ${career.schoolSubjects}`,
      career.qualifications,
      career.registration,
    ]),
    [t('catalogue.source', {note: career.sourceNote})],
    [t('courses.share.signature')],
  );
}
