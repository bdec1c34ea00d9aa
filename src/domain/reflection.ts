import type {Resource, ResourceTopic, Role, RowData} from '../api/types';
import {countCharacters} from './text';

export type ReflectionAnswers = RowData<'reflection'>;
export type StepName = keyof ReflectionAnswers;

export const STEP_NAMES: readonly StepName[] = ['step1', 'step2', 'step3', 'step4', 'step5'];

const MAX_ANSWER_LENGTH = 5_000;
const MAX_GUIDE_COUNT = 4;

const GUIDE_TOPICS_BY_ROLE: Record<Role, ResourceTopic[]> = {
  learner: ['gapYear'],
  parent: ['gapYear', 'subjects'],
  teacher: ['subjects'],
  graduate: ['gapYear', 'careerChange'],
  professional: ['careerChange'],
};

export function createAnswers(getText: (stepName: StepName) => string): ReflectionAnswers {
  return Object.fromEntries(STEP_NAMES.map(name => [name, getText(name)])) as ReflectionAnswers;
}

export function countAnsweredSteps(answers: ReflectionAnswers): number {
  return STEP_NAMES.filter(name => answers[name] !== '').length;
}

export function countExcessCharacters(text: string): number {
  return Math.max(0, countCharacters(text.trim()) - MAX_ANSWER_LENGTH);
}

/** Splits `text` at the server's length limit, on a code point boundary. */
export function splitAnswer(text: string): {rowText: string; overflowText: string} {
  const rowText = Array.from(text).slice(0, MAX_ANSWER_LENGTH).join('');
  return {rowText, overflowText: text.slice(rowText.length)};
}

export function selectReflectionGuides(guides: readonly Resource[], role: Role): Resource[] {
  return GUIDE_TOPICS_BY_ROLE[role]
    .flatMap(topic =>
      guides.filter(guide => guide.topic === topic && guide.audience.includes(role)),
    )
    .slice(0, MAX_GUIDE_COUNT);
}
