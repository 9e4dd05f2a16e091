import {FormField} from '../../components/FormField';
import {FormSheet} from '../../components/FormSheet';
import {useSettingsForm} from './useSettingsForm';

export function ProgramNameSheet({program, onDismiss}) {
  const form = useSettingsForm({name: program.name}, onDismiss);
  return (
    <FormSheet title="Program name" submitLabel="Save" form={form} onDismiss={onDismiss}>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        hint="Shown on reports and invitations, and to people searching for your program."
        maxLength={80}
        autoCapitalize="words"
        enterKeyHint="done"
        rules={{validate: (name) => name.trim() !== '' || 'Enter the program’s name.'}}
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
