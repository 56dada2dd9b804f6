import {
  type ComponentRef,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  TextInput,
} from 'react-native';

import { useIsCoveredByModal } from './overlays/OverlayLayer';

/** Leaves room for a field's label above it, and its hint or error below. */
const INPUT_MARGIN = 32;
const SCROLL_EVENT_INTERVAL_MS = 100;

export type ScrollViewRef = RefObject<ComponentRef<typeof ScrollView> | null>;

type KeyboardAwareScrollViewProps = Omit<ScrollViewProps, 'onLayout'> & {
  ref?: ScrollViewRef;
};

/**
 * Scrolls to the focused input when the keyboard opens. `KeyboardAvoidingView`
 * only shrinks the viewport, which can leave the input below its edge.
 */
export function KeyboardAwareScrollView({
  ref,
  onScroll,
  ...scrollViewProps
}: KeyboardAwareScrollViewProps) {
  const ownRef: ScrollViewRef = useRef(null);
  const scrollRef = ref ?? ownRef;
  const viewport = useRef({ offset: 0, height: 0 });
  const isCoveredByModal = useIsCoveredByModal();

  function scrollToFocusedInput() {
    if (!Keyboard.isVisible() || isCoveredByModal) {
      return;
    }
    const input = TextInput.State.currentlyFocusedInput();
    const contentView = scrollRef.current?.getInnerViewRef();
    if (!input || !contentView) {
      return;
    }
    // The callback does not run for an input outside `contentView`.
    input.measureLayout(contentView, (_left, top, _width, height) => {
      const offset = Math.min(
        top - INPUT_MARGIN,
        top + height + INPUT_MARGIN - viewport.current.height
      );
      if (offset > viewport.current.offset) {
        scrollRef.current?.scrollTo({ y: offset });
      }
    });
  }
  const handleKeyboardShown = useEffectEvent(scrollToFocusedInput);

  // iOS shrinks the viewport before this event, and Android after it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      handleKeyboardShown()
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollRef}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={(event) => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
    />
  );
}
