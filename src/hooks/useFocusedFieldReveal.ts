import {useCallback, useEffect, useRef, type ComponentRef, type RefObject} from 'react';
import {Keyboard, TextInput, type ScrollView, type ScrollViewProps} from 'react-native';

import {spacing} from '../theme';

// Room under a field for its error or hint.
const FIELD_MARGIN = spacing.xxl;

/**
 * Returns the props with which a scroll view keeps its focused field above the keyboard.
 * The keyboard shrinks the view, and iOS then leaves a multi-line field outside it.
 */
export function useFocusedFieldReveal(
  scrollView: RefObject<ComponentRef<typeof ScrollView> | null>,
): ScrollViewProps {
  const viewport = useRef({offset: 0, height: 0});

  const revealFocusedField = useCallback(() => {
    const contentView = Keyboard.isVisible() && scrollView.current?.getInnerViewRef();
    if (!contentView) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, (_x, y, _width, height) => {
      const offset = Math.min(y, y + height + FIELD_MARGIN - viewport.current.height);
      if (offset > viewport.current.offset) {
        scrollView.current?.scrollTo({y: offset});
      }
    });
  }, [scrollView]);

  // The view shrinks before this event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, [revealFocusedField]);

  return {
    scrollEventThrottle: 100,
    onScroll(event) {
      viewport.current.offset = event.nativeEvent.contentOffset.y;
    },
    onLayout(event) {
      viewport.current.height = event.nativeEvent.layout.height;
      revealFocusedField();
    },
  };
}
