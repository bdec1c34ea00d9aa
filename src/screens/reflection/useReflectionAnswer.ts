import {
  countAnsweredSteps,
  createAnswers,
  splitAnswer,
  type StepName,
} from '../../domain/reflection';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  deleteReflection,
  saveAnswerOverflow,
  saveReflection,
  selectReflection,
} from '../../store/reflections';

interface ReflectionAnswer {
  /** The whole text, including any part past the length limit. */
  answer: string;
  saveAnswer: (text: string) => void;
}

/** One step of a reflection. The row exists only while at least one step has text. */
export function useReflectionAnswer(id: string, stepName: StepName): ReflectionAnswer {
  const dispatch = useAppDispatch();
  const row = useAppSelector(state => selectReflection(state, id));
  const overflow = useAppSelector(state => state.reflections.overflowById?.[id]?.[stepName] ?? '');

  function saveAnswer(text: string): void {
    const {rowText, overflowText} = splitAnswer(text.trim());
    const answers = createAnswers(name => (name === stepName ? rowText : (row?.[name] ?? '')));
    if (countAnsweredSteps(answers) > 0) {
      dispatch(saveReflection({...answers, id}));
      dispatch(saveAnswerOverflow({id, stepName, overflowText}));
    } else if (row) {
      dispatch(deleteReflection(id));
    }
  }

  return {answer: (row?.[stepName] ?? '') + overflow, saveAnswer};
}
