import {View} from 'react-native';
import {createStyleHook} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {Button} from '../controls/Button';
import {Row, Stack} from '../layout/Layout';

export function FieldError({message, style}) {
  const styles = useStyles();
  if (!message) {
    return null;
  }
  return (
    <Row gap="xs" style={style}>
      <Icon name="alert-circle-outline" size={16} color="error" style={styles.errorIcon} />
      <Text role="alert" variant="caption" color="error" style={styles.shrink}>
        {message}
      </Text>
    </Row>
  );
}

/**
 * A label above a control, with its `error` or `hint` below. The label's line ends with a muted `annotation`,
 * or with `action`, which holds the props of a text Button.
 */
export function Field({label, annotation, action, hint, error, children, ...props}) {
  const styles = useStyles();
  return (
    <View {...props}>
      {Boolean(label) && (
        <Row spread wrap style={action ? styles.labelWithAction : styles.label}>
          <Text variant="caption" weight="semibold" color="textMuted" style={styles.shrink}>
            {label}
          </Text>
          {Boolean(annotation) && (
            <Text variant="caption" color="textMuted">
              {annotation}
            </Text>
          )}
          {action && <Button variant="text" {...action} />}
        </Row>
      )}
      <Stack gap="sm">
        {children}
        <FieldError message={error} />
        {Boolean(hint) && !error && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )}
      </Stack>
    </View>
  );
}

/** The outlined box of an input. */
export function FieldBox({isFocused, hasError, children}) {
  const styles = useStyles();
  const focusStyle = hasError ? styles.invalidFocused : styles.focused;
  return <Row style={[styles.box, hasError && styles.invalid, isFocused && focusStyle]}>{children}</Row>;
}

const useStyles = createStyleHook(({colors}) => ({
  label: {marginBottom: 6},
  labelWithAction: {marginTop: -SPACING.sm, marginRight: -SPACING.sm},
  errorIcon: {alignSelf: 'flex-start', marginTop: 1},
  shrink: {flexShrink: 1},
  box: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}`},
  invalid: {borderColor: colors.error},
  invalidFocused: {boxShadow: `0 0 0 1px ${colors.error}`},
}));
