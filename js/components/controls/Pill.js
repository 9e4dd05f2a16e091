import {useEffect, useRef} from 'react';
import {ScrollView} from 'react-native';
import {createStyleHook, useIsWideLayout} from '../../theme/theme';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {Row} from '../layout/Layout';
import {Touchable} from './Touchable';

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
      style={[styles.pill, isSelected && styles.selected, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text weight={isSelected ? 'semibold' : 'medium'} color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

/** A single choice among `options`, which are `{value, label}`. */
export function PillGroup({label, options, value, onChange}) {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Pill
          key={option.value}
          label={option.label}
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
  const offsetRef = useRef(0);

  useEffect(() => {
    if (offsetRef.current > 0) {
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
      onScroll={(event) => (offsetRef.current = event.nativeEvent.contentOffset.x)}
      style={styles.scroller}
      contentContainerStyle={[styles.scrollerContent, isWide && styles.wrappedContent]}>
      {children}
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
  selected: {borderColor: colors.brand, backgroundColor: colors.selectedBackground},
  label: {flexShrink: 1, fontSize: 14},
  scroller: {flexGrow: 0, flexShrink: 0, minHeight: MIN_TOUCH_SIZE, marginHorizontal: -SPACING.lg},
  wrappedContent: {flexDirection: 'row', flexWrap: 'wrap'},
  scrollerContent: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
}));
