import {createContext, useContext, useEffect, useMemo, useRef} from 'react';
import {ScrollView} from 'react-native';
import {createStyleHook, useIsMotionReduced, useIsWideLayout} from '../../theme/theme';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {Row} from '../layout/Layout';
import {Touchable} from './Touchable';

/** `{scrollRef, isWide}` of the enclosing PillScroller. */
const ScrollerContext = createContext(null);

/** A choice. Use role "checkbox" if several can be selected, and "button" if it opens a menu or performs an action. */
export function Pill({
  label,
  accessibilityLabel = label,
  role = 'radio',
  isSelected = false,
  icon,
  trailingIcon,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      {...props}
      role={role}
      label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.pill, trailingIcon && styles.withTrailingIcon, isSelected && styles.selected, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text weight={isSelected ? 'semibold' : 'medium'} color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

function centerPill(pill, scrollView, animated) {
  pill.measure((x, _y, width) => {
    // The pill can be hidden or unmounted before the measurement.
    if (width) {
      const offset = SPACING.lg + x + (width - scrollView.getBoundingClientRect().width) / 2;
      scrollView.scrollTo({x: Math.max(offset, 0), animated});
    }
  });
}

/**
 * A single choice among `options`, which are `{value, label, accessibilityLabel?}`.
 * As the first child of a PillScroller, it scrolls the selected pill into view.
 */
export function PillGroup({label, options, value, onChange}) {
  const styles = useStyles();
  const scroller = useContext(ScrollerContext);
  const selectedPillRef = useRef(null);
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    if (scroller && !scroller.isWide && selectedPillRef.current) {
      centerPill(selectedPillRef.current, scroller.scrollRef.current, !isMotionReduced);
    }
  }, [value, scroller, isMotionReduced]);

  return (
    <Row wrap role="radiogroup" aria-label={label} style={scroller?.isWide && styles.wrappedGroup}>
      {options.map((option) => (
        <Pill
          key={option.value}
          ref={option.value === value ? selectedPillRef : undefined}
          label={option.label}
          accessibilityLabel={option.accessibilityLabel}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/**
 * One line of pills that scrolls to the edges of a phone's screen, and wraps in the wide layout.
 * A new `resetKey` returns it to its start.
 */
export function PillScroller({resetKey, children}) {
  const styles = useStyles();
  // Both layouts use one element type, so a pill keeps its open sheet when the window is resized.
  const isWide = useIsWideLayout();
  const scrollRef = useRef(null);
  // Scrolling forces a layout, so an untouched line skips it. The offset of a throttled event could be out of date.
  const hasScrolledRef = useRef(false);
  const scroller = useMemo(() => ({scrollRef, isWide}), [isWide]);

  useEffect(() => {
    if (hasScrolledRef.current) {
      scrollRef.current.scrollTo({x: 0, animated: false});
    }
  }, [resetKey]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal={!isWide}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={() => (hasScrolledRef.current = true)}
      style={styles.scroller}
      contentContainerStyle={[styles.scrollerContent, isWide && styles.wrappedContent]}>
      <ScrollerContext value={scroller}>{children}</ScrollerContext>
    </ScrollView>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withTrailingIcon: {gap: 2, paddingRight: 10},
  selected: {borderColor: colors.brand, backgroundColor: colors.selectedBackground},
  label: {flexShrink: 1, fontSize: 14},
  scroller: {flexGrow: 0, flexShrink: 0, minHeight: MIN_TOUCH_SIZE, marginHorizontal: -SPACING.lg},
  wrappedContent: {flexDirection: 'row', flexWrap: 'wrap'},
  wrappedGroup: {flexShrink: 1},
  scrollerContent: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
}));
