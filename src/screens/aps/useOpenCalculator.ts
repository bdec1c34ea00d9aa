import {useNavigation} from '@react-navigation/native';

import type {RootNavigation} from '../../navigation/types';

/** Returns to the calculator if it is in the stack, so that repeated edits do not grow the stack. */
export function useOpenCalculator(): () => void {
  const navigation = useNavigation<RootNavigation>();
  return () => navigation.navigate('ApsCalculator', undefined, {pop: true});
}
