import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {formatNumber} from '../../domain/text/formatting';
import {FONTS} from '../../theme/tokens';
import {Field, FieldBox} from '../forms/Field';
import {PlainTextInput} from '../forms/TextField';
import {IconButton} from './Button';

/** A whole number from 1 to `maximum`, typed or stepped. A larger typed number becomes `maximum`. */
export function Stepper({label, value, maximum, onChange}) {
  // The input can be empty while the user replaces its digits. `value` then keeps the last number.
  const [isCleared, setIsCleared] = useState(false);
  const [isFocused, setIsFocused] = useState(false);

  function changeValue(nextValue) {
    setIsCleared(nextValue === 0);
    if (nextValue > 0) {
      onChange(Math.min(nextValue, maximum));
    }
  }

  function handleBlur() {
    setIsFocused(false);
    setIsCleared(false);
  }

  return (
    <Field label={label} annotation={`Up to ${formatNumber(maximum)}`}>
      <FieldBox isFocused={isFocused}>
        <IconButton label="One fewer" icon="minus" isDisabled={value <= 1} onPress={() => changeValue(value - 1)} />
        <PlainTextInput
          selectTextOnFocus
          aria-label={label}
          inputMode="numeric"
          enterKeyHint="done"
          value={isCleared ? '' : String(value)}
          onChangeText={(text) => changeValue(Number(text.replace(/\D/g, '')))}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.input}
        />
        <IconButton label="One more" icon="plus" isDisabled={value >= maximum} onPress={() => changeValue(value + 1)} />
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({input: {fontFamily: FONTS.bold, fontSize: 20, textAlign: 'center'}});
