import {FormSheet} from '../../../components/sheets/FormSheet';
import {ProgramNameField} from './ProgramNameField';
import {useSettingsForm} from './useSettingsForm';

export function ProgramNameSheet({program, onDismiss}) {
  const form = useSettingsForm({name: program.name}, onDismiss);
  return (
    <FormSheet title="Program name" submitLabel="Save" form={form} onDismiss={onDismiss}>
      <ProgramNameField
        control={form.control}
        label="Name"
        hint="Shown on reports and invitations, and to people searching for your program."
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
