import {useController} from 'react-hook-form';
import {Text} from '../../../components/content/Text';
import {SwitchRow} from '../../../components/controls/SwitchRow';
import {RowGroup} from '../../../components/layout/Card';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {NOTIFICATION_TYPES} from '../../../domain/account/notificationTypes';
import {toggleItem} from '../../../domain/collections';
import {useSettingsForm} from './useSettingsForm';

export function NotificationDefaultsSheet({program, onDismiss}) {
  const form = useSettingsForm({notificationDefaults: program.notificationDefaults}, onDismiss);
  const {field: suggestedTypes} = useController({control: form.control, name: 'notificationDefaults'});
  return (
    <FormSheet title="Notification defaults" submitLabel="Save" form={form} onDismiss={onDismiss}>
      <Text color="textMuted">These are suggested to each new member. Nothing turns on until they agree.</Text>
      <RowGroup>
        {Object.entries(NOTIFICATION_TYPES).map(([type, {label, icon}]) => (
          <SwitchRow
            key={type}
            icon={icon}
            title={label}
            value={suggestedTypes.value.includes(type)}
            onChange={() => suggestedTypes.onChange(toggleItem(suggestedTypes.value, type))}
          />
        ))}
      </RowGroup>
    </FormSheet>
  );
}
