import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {useFieldError, useFormContext, useFormState} from './formHooks';

/** Scrolls by the least distance that shows all of `view`, or its end if it does not fit. */
function scrollIntoView(view, scrollView) {
  view.measureInWindow((_left, _top, _width, height) => {
    // The form can close before the measurement.
    if (!height) {
      return;
    }
    const viewport = scrollView.getBoundingClientRect();
    const {top, bottom} = view.getBoundingClientRect();
    const offset = viewport.top - scrollView.getInnerViewRef().getBoundingClientRect().top;
    const distance = Math.max(Math.min(top - viewport.top, 0), bottom + SPACING.md - viewport.bottom);
    if (distance !== 0) {
      scrollView.scrollTo({y: offset + distance, animated: false});
    }
  });
}

/**
 * Keeps `field` and its error clear of the footer: when the error appears, and when Next or Save leads to the field.
 * The latter also focuses the control of `focusRef`.
 */
export function FieldFrame({field, focusRef, children}) {
  const {scrollRef} = useFormContext();
  const error = useFieldError(field);
  const ownRequest = useFormState(({focusRequest}) => focusRequest?.field === field && focusRequest);
  const viewRef = useRef(null);

  useEffect(() => {
    if (error) {
      scrollIntoView(viewRef.current, scrollRef.current);
    }
  }, [error, scrollRef]);

  useEffect(() => {
    if (ownRequest) {
      focusRef?.current.focus();
      scrollIntoView(viewRef.current, scrollRef.current);
    }
  }, [ownRequest, focusRef, scrollRef]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
