import {StyleSheet} from 'react-native';
import {RADII, SPACING} from '../../theme/tokens';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {FieldBox} from '../forms/Field';
import {Touchable} from './Touchable';

/** A field-shaped button that shows `value` and opens a picker. */
export function SelectBox({label, value, placeholder = 'Choose', icon = 'chevron-down', hasError, onPress}) {
  return (
    <Touchable label={`${label}: ${value || placeholder}`} onPress={onPress} style={styles.button}>
      <FieldBox hasError={hasError}>
        <Text color={value ? 'text' : 'textMuted'} style={styles.value}>
          {value || placeholder}
        </Text>
        <Icon name={icon} color="textMuted" />
      </FieldBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: RADII.field},
  value: {flex: 1, paddingVertical: SPACING.sm, fontSize: 16},
});
