import {useEffect, useImperativeHandle, useRef} from 'react';
import {Keyboard, Platform, ScrollView, TextInput} from 'react-native';

/** react-native-web would blur the field on every scroll event, including one that reveals the field. */
export const KEYBOARD_DISMISS_MODE = Platform.select({web: 'none', default: 'on-drag'});

// Leaves room for the field's error message.
const FIELD_MARGIN = 36;

function revealFocusedInput(scrollView, scrollOffset) {
  const input = Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.getInnerViewRef().contains(input)) {
    return;
  }
  const overlap = input.getBoundingClientRect().bottom + FIELD_MARGIN - scrollView.getBoundingClientRect().bottom;
  if (overlap > 0) {
    scrollView.scrollTo({y: scrollOffset + overlap});
  }
}

/** A ScrollView that accepts taps while the keyboard is open, and keeps the focused field above the keyboard. */
export function FormScrollView({ref, ...props}) {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current);

  // The view shrinks before keyboardDidShow on iOS and after it on Android, so both events are needed.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollRef.current, offsetRef.current),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      scrollEventThrottle={50}
      onScroll={(event) => (offsetRef.current = event.nativeEvent.contentOffset.y)}
      onLayout={() => revealFocusedInput(scrollRef.current, offsetRef.current)}
    />
  );
}
