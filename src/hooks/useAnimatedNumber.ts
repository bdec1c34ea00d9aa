import {useEffect, useState} from 'react';
import {Animated} from 'react-native';

import {TRANSITION_MILLISECONDS, useIsMotionReduced} from '../theme/motion';

/** Returns a number that eases towards `target`, or `target` itself when motion is reduced. */
export function useAnimatedNumber(target: number): number {
  const isMotionReduced = useIsMotionReduced();
  const [animatedValue] = useState(() => new Animated.Value(target));
  const [currentValue, setCurrentValue] = useState(target);

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const listenerId = animatedValue.addListener(({value}) => setCurrentValue(value));
    const animation = Animated.timing(animatedValue, {
      toValue: target,
      duration: TRANSITION_MILLISECONDS,
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, isMotionReduced, target]);

  return isMotionReduced ? target : currentValue;
}
