// Store actions that give a test its assessment runs, reflections and subject choice.
import {recordAnswer} from '../../src/domain/assessment';
import type {ChosenSubjects} from '../../src/domain/chosenSubjects';
import {createAnswers, type ReflectionAnswers} from '../../src/domain/reflection';
import {saveAssessmentRun} from '../../src/store/assessmentRuns';
import {saveReflection} from '../../src/store/reflections';
import {createRowId} from '../../src/store/rowSlice';

/** `answersByCode` holds the answer to every item of R, I, A, S, E and C, in that order. */
export function buildRunAction(answersByCode: number[], answerCount = 30) {
  const answers = Array.from({length: answerCount}, (_, index) => answersByCode[index % 6]!);
  const run = recordAnswer(answers, 0, answers[0]!, '2027-01-05T10:00:00.000Z');
  return saveAssessmentRun({...run, id: createRowId()});
}

export function buildReflectionAction(
  answers: Partial<ReflectionAnswers>,
  editedAt = '2027-01-05T10:00:00Z',
) {
  const action = saveReflection({...createAnswers(name => answers[name] ?? ''), id: createRowId()});
  return {...action, payload: {...action.payload, editedAt: Date.parse(editedAt)}};
}

export function buildChosenSubjects(overrides: Partial<ChosenSubjects> = {}): ChosenSubjects {
  return {
    homeLanguage: 'ZUL_HL',
    secondLanguage: 'ENG_FAL',
    mathematics: 'MATH_LIT',
    electives: ['LIFE_SCI', 'GEOG', 'HIST'],
    ...overrides,
  };
}
