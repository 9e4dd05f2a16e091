import {useRef, useState} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/content/Text';
import {Pill} from '../../components/controls/Pill';
import {Field} from '../../components/forms/Field';
import {Grid} from '../../components/layout/Layout';
import {CASE_ROLE_LABELS, listOptions} from '../../domain/text/labels';
import {useTheme} from '../../theme/theme';
import {FieldFrame} from './FieldFrame';
import {useFormContext, useFormState} from './formHooks';

function RoleDefinition() {
  const isCarriedOver = useFormState(({values: {role}, carriedOverRole}) => role !== null && role === carriedOverRole);
  return (
    !isCarriedOver && (
      <Text variant="caption" color="textMuted">
        Primary: you were there for all critical portions and performed at least half.
      </Text>
    )
  );
}

function RolePill({value, ...props}) {
  const isSelected = useFormState(({values}) => values.role === value);
  return <Pill {...props} icon={isSelected ? 'check' : undefined} isSelected={isSelected} />;
}

export function RoleField() {
  const {colors} = useTheme();
  const {changeValues} = useFormContext();
  const isEmpty = useFormState(({values}) => !values.role);
  const isHighlighted = useFormState(({focusRequest}) => focusRequest?.field === 'role') && isEmpty;
  const firstPillRef = useRef(null);
  // A chosen role needs no label, but removing the label would move the pills on the first tap.
  const [wasEmptyAtTap, setWasEmptyAtTap] = useState(false);

  function selectRole(role) {
    setWasEmptyAtTap(wasEmptyAtTap || isEmpty);
    changeValues({role});
  }

  return (
    <FieldFrame field="role" focusRef={firstPillRef}>
      <Field label={(wasEmptyAtTap || isEmpty) && 'Role'} annotation={isHighlighted && 'Choose one'}>
        <View role="radiogroup" aria-label="Role">
          <Grid columnCount={2}>
            {listOptions(CASE_ROLE_LABELS).map(({value, label}, index) => (
              <RolePill
                key={value}
                ref={index === 0 ? firstPillRef : undefined}
                value={value}
                label={label}
                onPress={() => selectRole(value)}
                style={isHighlighted && {borderColor: colors.brand}}
              />
            ))}
          </Grid>
        </View>
        <RoleDefinition />
      </Field>
    </FieldFrame>
  );
}
