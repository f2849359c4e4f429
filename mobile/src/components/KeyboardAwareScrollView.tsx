import { createContext, type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewInstance,
  type ScrollViewProps,
  type ViewInstance,
} from 'react-native';

import { spacing } from '@/theme/tokens';

/** Scrolls `field` into view and keeps it there as the keyboard opens. Pass null on blur. */
export const RevealFieldContext = createContext<(field: ViewInstance | null) => void>(
  () => undefined,
);

interface KeyboardAwareScrollViewProps extends Omit<ScrollViewProps, 'onLayout'> {
  ref?: Ref<ScrollViewInstance>;
}

/** KeyboardAvoidingView only shrinks its content. This also scrolls to the focused field. */
export function KeyboardAwareScrollView({
  ref,
  children,
  onScroll,
  ...props
}: KeyboardAwareScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const focusedFieldRef = useRef<ViewInstance>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current!, []);

  function revealField(field: ViewInstance | null): void {
    focusedFieldRef.current = field;
    const content = scrollRef.current?.getInnerViewRef();
    if (!field || !content || viewportRef.current.height === 0) return;
    field.measureLayout(content, (_left, fieldTop, _width, fieldHeight) => {
      const { offset, height } = viewportRef.current;
      const minOffset = fieldTop + fieldHeight + spacing.lg - height;
      // A field that is taller than the viewport shows its top.
      const y = Math.min(Math.max(offset, minOffset), fieldTop);
      if (y !== offset) scrollRef.current?.scrollTo({ y });
    });
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const previousHeight = viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (layout.height < previousHeight) revealField(focusedFieldRef.current);
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      scrollEventThrottle={16}
      {...props}
    >
      <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
    </ScrollView>
  );
}
