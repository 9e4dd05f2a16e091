import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Field} from '../../components/Field';
import {FormField} from '../../components/FormField';
import {PillGroup} from '../../components/Pill';
import {Sheet} from '../../components/Sheet';
import {useSubmitForm} from '../../components/useSubmitForm';
import {MAX_LENGTHS} from '../../domain/caseValidation';
import {CATEGORY_LABELS, listOptions} from '../../domain/labels';
import {validateProcedureName} from '../../domain/procedures';
import {deleteRecords, saveRecords} from '../../sync/recordActions';
import {selectProcedures} from '../../sync/recordSelectors';
import {buildCustomProcedure} from './procedureActions';

/** Edits `procedure`, or creates it if it has no id and then calls `onCreate(id)`. */
export function CustomProcedureSheet({procedure, onCreate, onDismiss}) {
  const dispatch = useDispatch();
  const otherProcedures = useSelector(selectProcedures).filter(({id}) => id !== procedure.id);
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const isNew = procedure.id === undefined;
  const {control, submitForm, submitError, isSubmitting} = useSubmitForm({
    defaultValues: {name: procedure.name, category: procedure.category},
    async onSubmit(values) {
      const record = buildCustomProcedure({id: procedure.id, ...values});
      await dispatch(saveRecords({procedures: [record]}));
      onDismiss();
      if (isNew) {
        onCreate(record.id);
      }
    },
  });
  const category = useController({control, name: 'category', rules: {required: 'Choose a category.'}});

  if (isRemovalOpen) {
    return (
      <ConfirmSheet
        title={`Remove ${procedure.name}?`}
        message="It leaves your procedure list. Cases that already use it keep it, and still count."
        confirmLabel="Remove procedure"
        isDestructive
        onConfirm={() => dispatch(deleteRecords('procedures', [procedure.id]))}
        onDismiss={onDismiss}
      />
    );
  }
  const footer = (
    <>
      <Button label={isNew ? 'Add procedure' : 'Save procedure'} isLoading={isSubmitting} onPress={submitForm} />
      {!isNew && <Button label="Remove" variant="destructive" onPress={() => setIsRemovalOpen(true)} />}
    </>
  );
  return (
    <Sheet title="Custom procedure" footer={footer} onDismiss={onDismiss}>
      <FormField
        control={control}
        name="name"
        label="Name"
        maxLength={MAX_LENGTHS.procedureName}
        autoCorrect={false}
        rules={{validate: (name) => validateProcedureName(name, otherProcedures)}}
      />
      <Field
        label="Category"
        hint="The category decides which requirement it counts toward."
        error={category.fieldState.error?.message}>
        <PillGroup
          label="Category"
          options={listOptions(CATEGORY_LABELS)}
          value={category.field.value}
          onChange={category.field.onChange}
        />
      </Field>
      {submitError && <Banner tone="error" message={submitError.message} />}
    </Sheet>
  );
}
