import {memo, useRef, useState} from 'react';
import {View} from 'react-native';
import {Pill} from '../../components/controls/Pill';
import {Field} from '../../components/forms/Field';
import {Grid} from '../../components/layout/Layout';
import {CASE_ROLE_LABELS, listOptions} from '../../domain/text/labels';
import {useTheme} from '../../theme/theme';
import {FieldFrame} from './FieldFrame';

const ROLE_DEFINITION = 'Primary: you were there for all critical portions and performed at least half.';

/** `isActive` means that Next has led here. */
export const RoleField = memo(({role, isActive, isCarriedOver, onChange}) => {
  const {colors} = useTheme();
  const firstPillRef = useRef(null);
  // A chosen role needs no label, but removing the label would move the pills on the first tap.
  const [wasEmptyAtTap, setWasEmptyAtTap] = useState(false);
  const isHighlighted = isActive && !role;

  function selectRole(value) {
    setWasEmptyAtTap(wasEmptyAtTap || !role);
    onChange({role: value});
  }

  return (
    <FieldFrame field="role" focusRef={firstPillRef}>
      <Field
        label={(wasEmptyAtTap || !role) && 'Role'}
        annotation={isHighlighted && 'Choose one'}
        hint={!isCarriedOver && ROLE_DEFINITION}>
        <View role="radiogroup" aria-label="Role">
          <Grid columnCount={2}>
            {listOptions(CASE_ROLE_LABELS).map(({value, label}, index) => (
              <Pill
                key={value}
                ref={index === 0 ? firstPillRef : undefined}
                label={label}
                icon={value === role ? 'check' : undefined}
                isSelected={value === role}
                onPress={() => selectRole(value)}
                style={isHighlighted && {borderColor: colors.brand}}
              />
            ))}
          </Grid>
        </View>
      </Field>
    </FieldFrame>
  );
});
