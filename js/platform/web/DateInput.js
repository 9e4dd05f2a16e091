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

export function DateInput({label, value, minimumDate, maximumDate, hasError, onChange}) {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox isFocused={isFocused} hasError={hasError}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={hasError}
        value={value ?? ''}
        min={minimumDate}
        max={maximumDate ?? LAST_SUPPORTED_DATE}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{...INPUT_STYLE, color: colors.text}}
      />
    </FieldBox>
  );
}
