import {useRef, type ComponentProps, type ComponentRef} from 'react';
import type {LayoutChangeEvent, ScrollView} from 'react-native';

interface FormReveal {
  scrollProps: Pick<ComponentProps<typeof ScrollView>, 'ref' | 'onLayout'>;
  onFormLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls the form into view when the keyboard shrinks the scroll view on a small phone. */
export function useFormReveal(): FormReveal {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const formLayout = useRef({y: 0, height: 0});
  const viewportHeight = useRef(0);

  function handleViewportLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const {y, height} = formLayout.current;
    const hiddenHeight = y + height - layout.height;
    if (layout.height < viewportHeight.current && hiddenHeight > 0) {
      // The field is at the top of the form, so the top must stay visible.
      scrollView.current?.scrollTo({y: Math.min(hiddenHeight, y)});
    }
    viewportHeight.current = layout.height;
  }

  return {
    scrollProps: {ref: scrollView, onLayout: handleViewportLayout},
    onFormLayout(event) {
      formLayout.current = event.nativeEvent.layout;
    },
  };
}
