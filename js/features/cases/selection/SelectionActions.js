import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {CASE_FIELD_ICONS} from '../../../components/cases/fieldIcons';
import {Icon} from '../../../components/content/Icon';
import {Text} from '../../../components/content/Text';
import {Touchable} from '../../../components/controls/Touchable';
import {Row} from '../../../components/layout/Layout';
import {CASE_FIELDS} from '../../../domain/cases/caseFields';
import {RADII, SPACING} from '../../../theme/tokens';

export const DELETE_ACTION = 'delete';

const ACTIONS = [
  ...['attendingName', 'locationId', 'role', 'surgeryDate'].map((field) => ({
    name: field,
    label: CASE_FIELDS[field].label,
    accessibilityLabel: `Change ${CASE_FIELDS[field].label.toLowerCase()}`,
    icon: CASE_FIELD_ICONS[field],
  })),
  {name: DELETE_ACTION, label: 'Delete', accessibilityLabel: 'Delete selected', icon: 'trash-can-outline'},
];

/** The footer during a selection. `onPress` receives the name of the field to change, or DELETE_ACTION. */
export const SelectionActions = memo(({isDisabled, onPress}) => {
  const color = isDisabled ? 'chartNeutral' : 'textMuted';
  return (
    <Row fill gap="none" style={styles.bar}>
      {ACTIONS.map(({name, label, accessibilityLabel, icon}) => (
        <Touchable
          key={name}
          label={accessibilityLabel}
          isDisabled={isDisabled}
          onPress={() => onPress(name)}
          style={styles.action}>
          <Icon name={icon} size={24} color={color} />
          <Text
            variant="small"
            weight="medium"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  bar: {justifyContent: 'center', margin: -SPACING.sm},
  action: {
    flex: 1,
    maxWidth: 120,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADII.field,
  },
  label: {fontSize: 11},
});
