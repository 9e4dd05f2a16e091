import {useController} from 'react-hook-form';
import {SwitchRow} from '../../../components/controls/SwitchRow';
import {PillField} from '../../../components/forms/PillField';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {RowGroup} from '../../../components/layout/Card';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {STARTER_BODIES} from '../../../domain/progress/requirements';
import {TargetFields} from './TargetFields';

const BODY_OPTIONS = STARTER_BODIES.map((body) => ({value: body, label: body}));

/** Edits a copy of `requirement`, and passes it to `onApply`. */
export function RequirementSheet({requirement, onApply, onDismiss}) {
  const form = useSubmitForm({defaultValues: requirement, onSubmit: onApply});
  const {control} = form;
  const {field: isTracked} = useController({control, name: 'isTracked'});
  return (
    <FormSheet title={requirement.label} submitLabel="Done" form={form} onDismiss={onDismiss}>
      <RowGroup>
        <SwitchRow
          title="Track this requirement"
          subtitle="Counts toward progress and pace"
          value={isTracked.value}
          onChange={isTracked.onChange}
        />
      </RowGroup>
      {isTracked.value && (
        <>
          <TargetFields control={control} requirement={requirement} />
          <PillField control={control} name="body" label="Listed under" options={BODY_OPTIONS} />
        </>
      )}
    </FormSheet>
  );
}
