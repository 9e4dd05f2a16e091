import {useApiMutation} from '../../components/hooks/useApiMutation';
import {FormSheet} from '../../components/sheets/FormSheet';
import {ProgramNameField} from '../program/settings/ProgramNameField';
import {useEditForm} from '../program/useEditForm';

export function RenameProgramSheet({program, onDismiss}) {
  const renameProgram = useApiMutation('PATCH', '/admin/programs/{programId}');
  const form = useEditForm({
    values: {name: program.name},
    async onSubmit(body) {
      await renameProgram({path: {programId: program.id}, body}, 'Program renamed');
      onDismiss();
    },
  });
  return (
    <FormSheet title="Rename program" submitLabel="Save" form={form} onDismiss={onDismiss}>
      <ProgramNameField
        autoFocus
        control={form.control}
        label="Program name"
        hint="Its members see the new name, and so do people searching for it."
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
