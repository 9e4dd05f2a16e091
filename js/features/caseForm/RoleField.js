import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {Field} from '../../components/Field';
import {Row} from '../../components/Layout';
import {Pill} from '../../components/Pill';
import {CASE_ROLE_LABELS, listOptions} from '../../domain/labels';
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
      <Row role="radiogroup" aria-label="Role">
        {listOptions(CASE_ROLE_LABELS).map(({value, label}, index) => (
          <Pill
            key={value}
            ref={index === 0 ? firstPillRef : undefined}
            label={label}
            icon={value === values.role ? 'check' : undefined}
            isSelected={value === values.role}
            onPress={() => setField('role', value)}
            style={[styles.pill, isHighlighted && {borderColor: colors.brand}]}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({pill: {flex: 1}});
