import {FormField} from '../../../components/forms/FormField';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {CreditFields} from './CreditFields';
import {MAX_LABEL_LENGTH, validateLabel} from './programRequirements';
import {TargetFields} from './TargetFields';

/** Edits a copy of a program's own `requirement`, which is new unless it is in `requirements`, and passes it to `onApply`. */
export function ProgramRequirementSheet({requirement, requirements, onApply, onDismiss}) {
  const form = useSubmitForm({defaultValues: requirement, onSubmit: onApply});
  const {control} = form;
  const otherRequirements = requirements.filter(({key}) => key !== requirement.key);
  const isNew = otherRequirements.length === requirements.length;
  return (
    <FormSheet
      isTall
      title={isNew ? 'New requirement' : requirement.label}
      submitLabel="Done"
      form={form}
      alternative={!isNew && {label: 'Remove requirement', onPress: () => onApply({...requirement, isTracked: false})}}
      onDismiss={onDismiss}>
      <FormField
        control={control}
        name="label"
        label="Name"
        placeholder="Such as Trauma or ROP"
        maxLength={MAX_LABEL_LENGTH}
        rules={{validate: (label) => validateLabel(label, otherRequirements)}}
      />
      <TargetFields control={control} requirement={requirement} />
      <CreditFields control={control} />
    </FormSheet>
  );
}
