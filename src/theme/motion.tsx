import {createContext, useContext, useEffect, useState, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';

export const TRANSITION_MILLISECONDS = 220;

const ReducedMotionContext = createContext(true);

/** Whether the user has asked the system for less motion. Nothing animates when it is true. */
export function useIsMotionReduced(): boolean {
  return useContext(ReducedMotionContext);
}

export function MotionProvider({children}: {children: ReactNode}): ReactNode {
  // Reduced until the system answers, so that such a user never sees a first animation.
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>;
}
