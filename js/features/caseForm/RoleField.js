import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {Pill} from '../../components/controls/Pill';
import {Field} from '../../components/forms/Field';
import {Grid} from '../../components/layout/Layout';
import {CASE_ROLE_LABELS, listOptions} from '../../domain/text/labels';
import {useTheme} from '../../theme/theme';

const ROLE_DEFINITION = 'Primary: you were there for all critical portions and performed at least half.';

/** When Next makes the field active, it scrolls into view and takes the keyboard focus. */
export function RoleField({values, setField, isActive, isCarriedOver, scrollRef}) {
  const {colors} = useTheme();
  const offsetRef = useRef(0);
  const firstPillRef = useRef(null);
  const isHighlighted = isActive && !values.role;

  useEffect(() => {
    if (isActive) {
      scrollRef.current.scrollTo({y: offsetRef.current});
      firstPillRef.current.focus();
    }
  }, [isActive, scrollRef]);

  return (
    <Field
      label="Role"
      annotation={(isHighlighted && 'Choose one') || (isCarriedOver && 'From your last case')}
      hint={!isCarriedOver && ROLE_DEFINITION}
      onLayout={(event) => (offsetRef.current = event.nativeEvent.layout.y)}>
      <View role="radiogroup" aria-label="Role">
        <Grid columnCount={2}>
          {listOptions(CASE_ROLE_LABELS).map(({value, label}, index) => (
            <Pill
              key={value}
              ref={index === 0 ? firstPillRef : undefined}
              label={label}
              icon={value === values.role ? 'check' : undefined}
              isSelected={value === values.role}
              onPress={() => setField('role', value)}
              style={isHighlighted && {borderColor: colors.brand}}
            />
          ))}
        </Grid>
      </View>
    </Field>
  );
}
