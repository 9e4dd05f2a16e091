import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsTextLarge} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {Touchable} from '../controls/Touchable';
import {FieldError} from '../forms/Field';
import {Row} from '../layout/Layout';

// It holds a long word at the default text size.
const MIN_TEXT_WIDTH = 108;
const THUMBNAIL_COLUMN_WIDTH = 52;

/**
 * A row of a RowGroup. `trailing` is part of the row, and `trailingLabel` adds its text to `label`.
 * `action` is a separate control beside the row, because a button must not contain another.
 * Each moves below the text if it would leave too little room for it.
 */
export function ListRow({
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
}) {
  const minTextWidth = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const minRowWidth = minTextWidth + SPACING.xl + (leading ? THUMBNAIL_COLUMN_WIDTH : 0);
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <Row fill wrap style={styles.body}>
        <View style={[styles.flexible, {flexBasis: minTextWidth}]}>
          <Text weight={subtitle ? 'semibold' : 'medium'} color={color}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textMuted" numberOfLines={subtitleLineCount} style={styles.subtitle}>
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
}

/** A row with a muted label on the left and its value on the right. `children` replace the value text. */
export function ValueRow({icon, label, value, placeholder, error, onPress, children}) {
  const isStacked = useIsTextLarge();
  const text = value || placeholder;
  const hasValue = Boolean(children || text);
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <Row fill wrap={isStacked} style={styles.body}>
        <Text color="textMuted" style={isStacked || !hasValue ? styles.stackedLabel : styles.valueLabel}>
          {label}
        </Text>
        {children}
        {Boolean(text) && !children && (
          <Text
            weight={value ? 'semibold' : 'regular'}
            color={value ? 'text' : 'textMuted'}
            align={isStacked ? 'left' : 'right'}
            style={styles.fill}>
            {text}
          </Text>
        )}
      </Row>
    </>
  );
  return (
    <View>
      {onPress ? (
        <Touchable label={text ? `${label}: ${text}` : label} onPress={onPress} style={styles.row}>
          {content}
          <Icon name="chevron-right" color="textMuted" style={styles.chevron} />
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  rowBeforeAction: {paddingRight: SPACING.sm},
  body: {columnGap: SPACING.md, rowGap: SPACING.xs},
  flexible: {flexGrow: 1, flexShrink: 1, minWidth: 0},
  fill: {flex: 1, minWidth: 0},
  stackedLabel: {width: '100%'},
  valueLabel: {maxWidth: '45%'},
  subtitle: {marginTop: 2},
  action: {marginLeft: 'auto', paddingRight: SPACING.md, paddingVertical: 2},
  chevron: {marginHorizontal: -SPACING.xs},
  error: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
