import {useSelector} from 'react-redux';
import {FormField} from '../../components/forms/FormField';
import {PillField} from '../../components/forms/PillField';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {FormSheet} from '../../components/sheets/FormSheet';
import {MAX_LENGTHS} from '../../domain/cases/caseValidation';
import {validateProcedureName} from '../../domain/operations/procedures';
import {CATEGORY_LABELS, listOptions} from '../../domain/text/labels';
import {selectProcedures} from '../../sync/recordSelectors';

/** The fields of a custom procedure. `onSubmit` receives a valid `{name, category}`, and `children` follow the fields. */
export function ProcedureFormSheet({procedure, submitLabel, onSubmit, onDismiss, children}) {
  const otherProcedures = useSelector(selectProcedures).filter(({id}) => id !== procedure.id);
  const form = useSubmitForm({defaultValues: {name: procedure.name, category: procedure.category ?? null}, onSubmit});
  return (
    <FormSheet title="Custom procedure" form={form} submitLabel={submitLabel} onDismiss={onDismiss}>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        maxLength={MAX_LENGTHS.procedureName}
        autoCorrect={false}
        rules={{validate: (name) => validateProcedureName(name, otherProcedures)}}
      />
      <PillField
        control={form.control}
        name="category"
        label="Category"
        hint="The category decides which requirement it counts toward."
        options={listOptions(CATEGORY_LABELS)}
        rules={{required: 'Choose a category.'}}
      />
      {children}
    </FormSheet>
  );
}
