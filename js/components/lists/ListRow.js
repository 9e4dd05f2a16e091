import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsTextLarge} from '../../theme/layout';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {memoizeControl} from '../controls/memoizeControl';
import {Touchable} from '../controls/Touchable';
import {FieldError} from '../forms/Field';
import {Row} from '../layout/Layout';

// It holds a long word at the default text size.
const MIN_TEXT_WIDTH = 108;
const THUMBNAIL_COLUMN_WIDTH = 52;
// On a small phone, a longer value moves below its label.
const MAX_SHORT_VALUE_LENGTH = 24;

/**
 * A row of a RowGroup. `trailing` is part of the row, and `trailingLabel` adds its text to `label`.
 * `action` is a separate control beside the row, because a button must not contain another.
 * Each moves below the text if it would leave too little room for it. `subtitleLineCount` grows with the text size.
 */
export const ListRow = memoizeControl(
  ({
    title,
    label,
    subtitle,
    subtitleLineCount,
    icon,
    leading,
    trailing,
    trailingLabel,
    action,
    color,
    onPress,
    hasChevron = trailing === undefined && Boolean(onPress) && !action,
    ...props
  }) => {
    const {fontScale} = useWindowDimensions();
    const minTextWidth = MIN_TEXT_WIDTH * fontScale;
    const scaledLineCount = subtitleLineCount && Math.ceil(subtitleLineCount * fontScale);
    const minRowWidth = minTextWidth + SPACING.xl + (leading ? THUMBNAIL_COLUMN_WIDTH : 0);
    const content = (
      <>
        {icon ? <Icon name={icon} color={color} /> : leading}
        <Row fill wrap style={styles.body}>
          <View style={[styles.flexible, {flexBasis: minTextWidth}]}>
            <Text weight={subtitle || leading ? 'semibold' : 'medium'} color={color}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color="textMuted" numberOfLines={scaledLineCount} style={styles.subtitle}>
                {subtitle}
              </Text>
            )}
          </View>
          {trailing}
        </Row>
        {hasChevron && <Icon name="chevron-right" color="textMuted" />}
      </>
    );
    // A label replaces the row's text for assistive technology, so it must include the subtitle.
    const fullLabel = label && [label, subtitle, trailingLabel].filter(Boolean).join(', ');
    const Container = onPress ? Touchable : View;
    return (
      <Row wrap gap="none">
        <Container
          {...props}
          label={fullLabel}
          onPress={onPress}
          style={[styles.row, styles.flexible, {flexBasis: minRowWidth}, action && styles.rowBeforeAction]}>
          {content}
        </Container>
        {action && <Row style={styles.action}>{action}</Row>}
      </Row>
    );
  },
);

/** A row with a muted label on the left and its value on the right. `children` replace the value text. */
export const ValueRow = memoizeControl(({icon, label, value, placeholder, error, onPress, children}) => {
  const isStacked = useIsTextLarge();
  const text = value || placeholder;
  const hasValue = Boolean(children || text);
  const isLong = text?.length > MAX_SHORT_VALUE_LENGTH;
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <Row fill wrap={isStacked || isLong} style={styles.body}>
        <Text color="textMuted" style={isStacked || !hasValue ? styles.stackedLabel : styles.valueLabel}>
          {label}
        </Text>
        {children}
        {Boolean(text) && !children && (
          <Text
            weight={value ? 'semibold' : 'regular'}
            color={value ? 'text' : 'textMuted'}
            align={isStacked ? 'left' : 'right'}
            style={isLong ? [styles.flexible, styles.longValue] : styles.fill}>
            {text}
          </Text>
        )}
      </Row>
    </>
  );
  return (
    <View>
      {onPress ? (
        <Touchable label={text ? `${label}: ${text}` : label} onPress={onPress} style={[styles.row, styles.valueRow]}>
          {content}
          <Icon name="chevron-right" color="textMuted" style={styles.chevron} />
        </Touchable>
      ) : (
        <View style={[styles.row, styles.valueRow]}>{content}</View>
      )}
      <FieldError message={error} style={styles.error} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  valueRow: {minHeight: MIN_TOUCH_SIZE, paddingVertical: 10},
  rowBeforeAction: {paddingRight: SPACING.sm},
  body: {columnGap: SPACING.md, rowGap: SPACING.xs},
  flexible: {flexGrow: 1, flexShrink: 1, minWidth: 0},
  fill: {flex: 1, minWidth: 0},
  stackedLabel: {width: '100%'},
  valueLabel: {maxWidth: '45%'},
  longValue: {flexBasis: 160},
  subtitle: {marginTop: 2},
  action: {marginLeft: 'auto', paddingRight: SPACING.md, paddingVertical: 2},
  chevron: {marginHorizontal: -SPACING.xs},
  error: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
