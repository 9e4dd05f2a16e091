import {useState} from 'react';
import {FieldBox} from '../../components/forms/Field';
import {useTheme} from '../../theme/theme';
import {FONTS} from '../../theme/tokens';

// Without a maximum, the browser accepts six-digit years.
const LAST_SUPPORTED_DATE = '2999-12-31';
const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: 46,
  padding: 0,
  border: 0,
  background: 'transparent',
  fontFamily: FONTS.regular,
  fontSize: 16,
};

/** A browser gives both an empty input and text such as 06/31/2026 no value. `onUnreadableChange` tells them apart. */
export function DateInput({label, value, minimumDate, maximumDate, hasError, onChange, onUnreadableChange}) {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const reportValidity = (event) => onUnreadableChange?.(event.target.validity.badInput);

  function handleChange(event) {
    onChange(event.target.value || null);
    reportValidity(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    reportValidity(event);
  }

  return (
    <FieldBox isFocused={isFocused} hasError={hasError}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={hasError}
        value={value ?? ''}
        min={minimumDate}
        max={maximumDate ?? LAST_SUPPORTED_DATE}
        onChange={handleChange}
        // Typing fires no change event while the value stays empty.
        onKeyUp={reportValidity}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={{...INPUT_STYLE, color: colors.text}}
      />
    </FieldBox>
  );
}
