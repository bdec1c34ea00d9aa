import {useEffect, useState, type ReactNode} from 'react';
import {Animated, type ViewProps} from 'react-native';

import {spacing} from '../theme';
import {TRANSITION_MILLISECONDS, useIsMotionReduced} from '../theme/motion';

/** A view that fades in and rises slightly when it mounts. */
export function EnterTransition({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const [translateY] = useState(() =>
    progress.interpolate({inputRange: [0, 1], outputRange: [spacing.lg, 0]}),
  );

  useEffect(() => {
    if (!isMotionReduced) {
      Animated.timing(progress, {
        toValue: 1,
        duration: TRANSITION_MILLISECONDS,
        useNativeDriver: true,
      }).start();
    }
  }, [isMotionReduced, progress]);

  return (
    <Animated.View style={[style, {opacity: progress, transform: [{translateY}]}]}>
      {children}
    </Animated.View>
  );
}
