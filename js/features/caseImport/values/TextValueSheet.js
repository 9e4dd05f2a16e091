import {FormField} from '../../../components/forms/FormField';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {toTextOption} from '../../../domain/caseImport/matching/match';
import {ROW_FIELDS} from '../../../domain/caseImport/rowValidation';
import {validateFreeText} from '../../../domain/text/deidentification';

export function TextValueSheet({field, cells, option, onSelect, onDismiss}) {
  const {label, maxLength, isRequired} = ROW_FIELDS[field];
  const isNote = field === 'privateNote';
  const form = useSubmitForm({
    defaultValues: {text: option?.value ?? ''},
    onSubmit({text}) {
      onDismiss();
      onSelect(toTextOption(isNote ? text.trim() : text.trim().replace(/\s*\n\s*/g, ' ')));
    },
  });
  const isShortened = field === 'diagnosis' && cells.diagnosis.length > maxLength && option?.value !== cells.diagnosis;
  const validate = (text) => (isRequired && !text.trim() ? `${label} is required.` : validateFreeText(text, maxLength));
  return (
    <FormSheet title={label} form={form} submitLabel="Use this text" onDismiss={onDismiss}>
      <FormField
        control={form.control}
        name="text"
        label="Text to import"
        hint={isShortened && `Your file says: ${cells.diagnosis}`}
        maxLength={maxLength}
        multiline={isNote || isShortened}
        autoCorrect={false}
        rules={{validate}}
      />
    </FormSheet>
  );
}
