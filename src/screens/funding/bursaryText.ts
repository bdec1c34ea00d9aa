import type {TFunction} from 'i18next';

import type {Bursary} from '../../api/types';
import {getExpectedClosingDate} from '../../domain/applicationWindow';
import type {IsoDate} from '../../domain/dates';
import {splitLines} from '../../domain/lines';
import {formatDate, formatRand} from '../../i18n/format';
import {formatBold, formatBulletList, joinParagraphs} from '../../i18n/shareMessage';
import type {IconName} from '../../theme/appearance';

interface CoverageFact {
  icon: IconName;
  label: string;
  value: string;
}

/** Returns the known facts about what `bursary` funds. */
export function listCoverageFacts(bursary: Bursary, t: TFunction): CoverageFact[] {
  const facts: CoverageFact[] = [
    {icon: 'cash-multiple', label: t('funding.detail.value'), value: bursary.valueText ?? ''},
    {
      icon: 'shape',
      label: t('funding.detail.fields'),
      value: bursary.fields.map(field => t(`catalogue.fields.${field}`)).join(', '),
    },
    {
      icon: 'school',
      label: t('funding.studyLevel'),
      value: bursary.studyLevels.map(level => t(`catalogue.studyLevels.${level}`)).join(', '),
    },
  ];
  return facts.filter(({value}) => value !== '');
}

/** The numeric limits come first, because a line of `eligibility` may state an exception to them. */
export function listConditions(bursary: Bursary, t: TFunction): string[] {
  const conditions: string[] = [];
  if (bursary.minAveragePercent !== null) {
    conditions.push(t('funding.detail.minimumAverage', {percent: bursary.minAveragePercent}));
  }
  if (bursary.householdIncomeMaxZar !== null) {
    conditions.push(
      t('funding.detail.incomeLimit', {amount: formatRand(bursary.householdIncomeMaxZar)}),
    );
  }
  return [...conditions, ...splitLines(bursary.eligibility)];
}

// Dates include the year, since a message may be forwarded long after it was written.
function formatWindowLines(bursary: Bursary, today: IsoDate, t: TFunction): string[] {
  const {opensOn, closesOn} = bursary;
  if (closesOn === null) {
    return [t('catalogue.window.unannounced')];
  }
  const expectedDate = getExpectedClosingDate(bursary, today);
  if (expectedDate !== null) {
    return [
      t('funding.share.closed', {date: formatDate(closesOn, t)}),
      t('funding.share.expected', {date: formatDate(expectedDate, t)}),
    ];
  }
  const closingLine = t('catalogue.window.closes', {date: formatDate(closesOn, t)});
  return opensOn !== null && opensOn > today
    ? [t('catalogue.window.opens', {date: formatDate(opensOn, t)}), closingLine]
    : [closingLine];
}

export function formatBursaryMessage(bursary: Bursary, today: IsoDate, t: TFunction): string {
  const {url, isListingUrl} = bursary;
  return joinParagraphs(
    [formatBold(bursary.title), bursary.funder],
    formatWindowLines(bursary, today, t),
    listCoverageFacts(bursary, t).map(({label, value}) => `${label}: ${value}`),
    formatBulletList(t('funding.detail.eligibility'), listConditions(bursary, t)),
    formatBulletList(t('funding.detail.documents'), bursary.documents),
    [url !== null && t(isListingUrl ? 'funding.share.listing' : 'funding.share.website', {url})],
    [
      bursary.needsConfirmation && t('catalogue.confirmFunder'),
      t('catalogue.source', {note: bursary.sourceNote}),
    ],
    [t('courses.share.signature')],
  );
}
