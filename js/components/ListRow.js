import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/tokens';
import {FieldError} from './Field';
import {Icon} from './Icon';
import {Row, Stack} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * A row of a RowGroup. `trailing` is part of the row, and defaults to a chevron if the row has `onPress`.
 * `action` is a separate control beside the row, because a button must not contain another.
 */
export function ListRow({
  title,
  label,
  subtitle,
  subtitleLineCount,
  icon,
  leading,
  trailing,
  action,
  color,
  onPress,
  ...props
}) {
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <Stack fill gap="none">
        <Text weight={subtitle ? 'semibold' : 'medium'} color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted" numberOfLines={subtitleLineCount} style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing === undefined && onPress && !action ? <Icon name="chevron-right" color="textMuted" /> : trailing}
    </>
  );
  // A label replaces the row's text for assistive technology, so it must include the subtitle.
  const fullLabel = label && subtitle ? `${label}, ${subtitle}` : label;
  const Container = onPress ? Touchable : View;
  return (
    <Row gap="none">
      <Container
        {...props}
        label={fullLabel}
        onPress={onPress}
        style={[styles.row, styles.fill, action && styles.rowBeforeAction]}>
        {content}
      </Container>
      {action && <Row style={styles.action}>{action}</Row>}
    </Row>
  );
}

/** A row with a muted label on the left and its value on the right. `children` replace the value text. */
export function ValueRow({icon, label, value, placeholder, error, onPress, children}) {
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <Text color="textMuted" style={styles.valueLabel}>
        {label}
      </Text>
      {children ?? (
        <Text
          weight={value ? 'semibold' : 'regular'}
          color={value ? 'text' : 'textMuted'}
          align="right"
          style={styles.fill}>
          {value || placeholder}
        </Text>
      )}
    </>
  );
  return (
    <View>
      {onPress ? (
        <Touchable label={`${label}: ${value || placeholder}`} onPress={onPress} style={styles.row}>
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
  fill: {flex: 1, minWidth: 0},
  valueLabel: {maxWidth: '45%'},
  subtitle: {marginTop: 2},
  action: {paddingRight: SPACING.md},
  chevron: {marginHorizontal: -SPACING.xs},
  error: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
