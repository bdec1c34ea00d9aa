import {weakMapMemoize} from '@reduxjs/toolkit';

import type {Bursary, StudyField, StudyLevel} from '../api/types';
import {getExpectedClosingDate, getWindowStatus, isClosingSoon} from './applicationWindow';
import {countDaysBetween, type IsoDate} from './dates';
import {GUIDE_IDS} from './guideIds';

const MAY_BE_OPEN_DAYS = 60;
const SECTION_NAMES = ['current', 'mayBeOpen', 'closed', 'undated'] as const;

export type BursarySectionName = (typeof SECTION_NAMES)[number];

export interface BursarySection {
  name: BursarySectionName;
  bursaries: Bursary[];
}

/** A value that is absent, null or false matches every bursary. */
export interface BursaryFilters {
  field?: StudyField | null;
  studyLevel?: StudyLevel | null;
  isOpenNow?: boolean;
  isClosingSoon?: boolean;
}

export function filterBursaries(
  bursaries: readonly Bursary[],
  filters: BursaryFilters,
  today: IsoDate,
): Bursary[] {
  const {field, studyLevel} = filters;
  return bursaries.filter(
    bursary =>
      (!field || bursary.fields.includes(field) || bursary.fields.includes('any')) &&
      (!studyLevel || bursary.studyLevels.includes(studyLevel)) &&
      (!filters.isOpenNow || getWindowStatus(bursary, today) === 'open') &&
      (!filters.isClosingSoon || isClosingSoon(bursary, today)),
  );
}

interface SortKey {
  sectionName: BursarySectionName;
  /** Until the published closing date, or the expected one after that has passed. */
  daysLeft: number;
}

function getSortKey(closesOn: IsoDate | null, today: IsoDate): SortKey {
  if (closesOn === null) {
    return {sectionName: 'undated', daysLeft: 0};
  }
  const expectedDate = getExpectedClosingDate({opensOn: null, closesOn}, today);
  const daysLeft = countDaysBetween(today, expectedDate ?? closesOn);
  if (expectedDate === null) {
    return {sectionName: 'current', daysLeft};
  }
  return {sectionName: daysLeft <= MAY_BE_OPEN_DAYS ? 'mayBeOpen' : 'closed', daysLeft};
}

// The date arithmetic would otherwise take most of the time of each search keystroke.
const getCachedSortKey = weakMapMemoize(getSortKey);

/** Returns the non-empty sections in display order, each with its nearest closing date first. */
export function groupBursaries(bursaries: readonly Bursary[], today: IsoDate): BursarySection[] {
  const entries = bursaries
    .map(bursary => ({bursary, sortKey: getCachedSortKey(bursary.closesOn, today)}))
    .sort((left, right) => left.sortKey.daysLeft - right.sortKey.daysLeft);
  return SECTION_NAMES.map(name => ({
    name,
    bursaries: entries
      .filter(({sortKey}) => sortKey.sectionName === name)
      .map(({bursary}) => bursary),
  })).filter(section => section.bursaries.length > 0);
}

/** NSFAS has its own guide. The general one supplements a bursary whose facts are incomplete. */
export function getBursaryGuideId(bursary: Bursary): string | null {
  if (bursary.isFeatured && bursary.title.includes('NSFAS')) {
    return GUIDE_IDS.nsfas;
  }
  const isComplete = bursary.eligibility !== null && bursary.documents.length > 0;
  return isComplete ? null : GUIDE_IDS.applyingForBursaries;
}
