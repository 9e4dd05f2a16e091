import {useLayoutEffect, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from '../../theme/theme';
import {FONTS, SPACING} from '../../theme/tokens';
import {Icon} from '../content/Icon';
import {IconButton} from '../controls/Button';
import {Field, FieldBox} from './Field';

/** A themed TextInput without a box. */
export function PlainTextInput({value, onChangeText, style, ...props}) {
  const {colors} = useTheme();
  // In a sheet, `value` arrives one commit after the keystroke, and TextInput would write the stale value back to the
  // native field. `typedText` replaces `value` for that one commit.
  const [typedText, setTypedText] = useState(null);
  useLayoutEffect(() => setTypedText(null), [typedText]);

  function handleChangeText(text) {
    setTypedText(text);
    onChangeText(text);
  }

  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      underlineColorAndroid="transparent"
      {...props}
      value={typedText ?? value}
      onChangeText={handleChangeText}
      style={[styles.input, props.multiline && styles.multiline, {color: colors.text}, style]}
    />
  );
}

/**
 * A labelled text input. `maxLength` never cuts text: the form validates it, and a multiline field shows the count.
 * `button` holds the props of an IconButton at the end of the box. Other props go to the TextInput.
 */
export function TextField({
  label,
  accessibilityLabel = label,
  action,
  hint,
  error,
  icon,
  button,
  maxLength,
  onBlur,
  onFocus,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = props.multiline && maxLength && `${props.value.length} / ${maxLength}`;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} annotation={characterCount} action={action} hint={hint} error={error}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        {icon && <Icon name={icon} color="textMuted" />}
        <PlainTextInput
          {...props}
          aria-label={accessibilityLabel}
          aria-invalid={Boolean(error)}
          // React Native ignores aria-invalid.
          accessibilityHint={error || undefined}
          onFocus={handleFocus}
          onBlur={handleBlur}
        />
        {button && (
          <View style={styles.button}>
            <IconButton color="textMuted" {...button} />
          </View>
        )}
      </FieldBox>
    </Field>
  );
}

export function EmailField(props) {
  return (
    <TextField
      label="Email"
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props) {
  const [isVisible, setIsVisible] = useState(false);
  const button = {
    label: isVisible ? 'Hide password' : 'Show password',
    icon: isVisible ? 'eye-off-outline' : 'eye-outline',
    onPress: () => setIsVisible(!isVisible),
  };
  return (
    <TextField
      label="Password"
      icon="lock-outline"
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      button={button}
      {...props}
    />
  );
}

/** A search box. `label` names it for assistive technology and is not drawn. */
export function SearchField({label, value, onChangeText, ...props}) {
  const clearButton = {label: 'Clear search', icon: 'close-circle', onPress: () => onChangeText('')};
  return (
    <TextField
      accessibilityLabel={label}
      icon="magnify"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChangeText}
      button={value ? clearButton : undefined}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {flex: 1, minWidth: 0, minHeight: 46, padding: 0, fontFamily: FONTS.regular, fontSize: 16},
  multiline: {minHeight: 88, paddingTop: SPACING.md, paddingBottom: SPACING.md, textAlignVertical: 'top'},
  button: {marginRight: -SPACING.md},
});
