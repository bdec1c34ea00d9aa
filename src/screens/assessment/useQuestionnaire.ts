import {useEffect, useRef, useState} from 'react';

import {ITEM_COUNT, recordAnswer} from '../../domain/assessment';
import {saveAssessmentRun, selectIncompleteRun} from '../../store/assessmentRuns';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {createRowId} from '../../store/rowSlice';

// Longer than a double tap (300 ms on Android), so that its second tap cannot reach the next item.
const ADVANCE_DELAY_MILLISECONDS = 400;

interface Questionnaire {
  itemIndex: number;
  answers: number[];
  submitAnswer: (answer: number) => void;
  showPreviousItem: () => void;
}

/** Resumes the incomplete run, or starts one that is stored with its first answer. */
export function useQuestionnaire(onComplete: () => void): Questionnaire {
  const dispatch = useAppDispatch();
  const incompleteRun = useAppSelector(selectIncompleteRun);
  const [runId] = useState(() => incompleteRun?.id ?? createRowId());
  const answers = useAppSelector(state => state.assessmentRuns.rowsById[runId])?.answers ?? [];
  const [requestedIndex, setRequestedIndex] = useState(answers.length);
  // A sync can shorten `answers` while the screen is open.
  const itemIndex = Math.min(requestedIndex, answers.length, ITEM_COUNT - 1);
  const advanceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(advanceTimer.current), []);

  function showItem(index: number): void {
    clearTimeout(advanceTimer.current);
    advanceTimer.current = undefined;
    setRequestedIndex(index);
  }

  function submitAnswer(answer: number): void {
    if (advanceTimer.current !== undefined) {
      return;
    }
    const run = recordAnswer(answers, itemIndex, answer, new Date().toISOString());
    dispatch(saveAssessmentRun({...run, id: runId}));
    advanceTimer.current = setTimeout(
      run.completedAt === null ? () => showItem(itemIndex + 1) : onComplete,
      ADVANCE_DELAY_MILLISECONDS,
    );
  }

  return {itemIndex, answers, submitAnswer, showPreviousItem: () => showItem(itemIndex - 1)};
}
