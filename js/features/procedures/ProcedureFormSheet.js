import {useController} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {CheckPillGroup} from '../../components/cases/CheckPill';
import {Field} from '../../components/forms/Field';
import {FormField} from '../../components/forms/FormField';
import {PillField} from '../../components/forms/PillField';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {FormSheet} from '../../components/sheets/FormSheet';
import {CATEGORY_DEFAULTS, GROUP_LABELS} from '../../domain/operations/groups';
import {validateProcedureName} from '../../domain/operations/procedures';
import {CATEGORY_LABELS, listOptions} from '../../domain/text/labels';
import {selectProcedures} from '../../sync/recordSelectors';
import {selectCaseRequirements} from './procedureSelectors';

function RequirementsField({control}) {
  const {field} = useController({control, name: 'requirementKeys'});
  const options = useSelector(selectCaseRequirements).map(({key, label}) => ({value: key, label}));
  return (
    <Field label="Counts toward" annotation="Choose any">
      <CheckPillGroup label="Counts toward" options={options} values={field.value} onChange={field.onChange} />
    </Field>
  );
}

/**
 * The fields of a custom procedure. `onSubmit` receives a valid `{name, category, group, requirementKeys}`, and
 * `children` follow the fields.
 */
export function ProcedureFormSheet({procedure, submitLabel, onSubmit, onDismiss, children}) {
  const otherProcedures = useSelector(selectProcedures).filter(({id}) => id !== procedure.id);
  const {
    name,
    category = null,
    group = null,
    requirementKeys = [],
  } = {...CATEGORY_DEFAULTS[procedure.category], ...procedure};
  const form = useSubmitForm({defaultValues: {name, category, group, requirementKeys}, onSubmit});
  const chosenCategory = form.watch('category');

  function applyCategoryDefaults({target: {value}}) {
    if (value !== chosenCategory) {
      form.setValue('group', CATEGORY_DEFAULTS[value].group);
      form.setValue('requirementKeys', CATEGORY_DEFAULTS[value].requirementKeys);
    }
  }

  return (
    <FormSheet isTall title="Custom procedure" form={form} submitLabel={submitLabel} onDismiss={onDismiss}>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        autoCorrect={false}
        rules={{validate: (text) => validateProcedureName(text, otherProcedures)}}
      />
      <PillField
        control={form.control}
        name="category"
        label="Category"
        hint={!chosenCategory && 'Then choose what it counts toward.'}
        options={listOptions(CATEGORY_LABELS)}
        rules={{required: 'Choose a category.', onChange: applyCategoryDefaults}}
      />
      {chosenCategory && (
        <>
          <RequirementsField control={form.control} />
          <PillField
            control={form.control}
            name="group"
            label="Group"
            annotation="For your case mix"
            options={listOptions(GROUP_LABELS)}
          />
        </>
      )}
      {children}
    </FormSheet>
  );
}
