import {useController} from 'react-hook-form';
import {Stepper} from '../../../components/controls/Stepper';
import {SwitchRow} from '../../../components/controls/SwitchRow';
import {PillField} from '../../../components/forms/PillField';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {RowGroup} from '../../../components/layout/Card';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {REQUIREMENT_BODIES} from '../../../domain/progress/requirements';
import {listOptions} from '../../../domain/text/labels';

export const REQUIREMENT_ROLE_LABELS = {primary: 'Primary only', any: 'Any role'};

const MAX_MINIMUM = 9999;
const ROLE_OPTIONS = listOptions(REQUIREMENT_ROLE_LABELS);
const BODY_OPTIONS = REQUIREMENT_BODIES.map((body) => ({value: body, label: body}));

/** Edits a copy of `requirement`, and passes it to `onApply`. */
export function RequirementSheet({requirement, onApply, onDismiss}) {
  const form = useSubmitForm({defaultValues: requirement, onSubmit: onApply});
  const {control} = form;
  const {field: isTracked} = useController({control, name: 'isTracked'});
  const {field: minimum} = useController({control, name: 'minimum'});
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
          <Stepper label="Minimum" maximum={MAX_MINIMUM} value={minimum.value} onChange={minimum.onChange} />
          <PillField
            control={control}
            name="role"
            label="Cases that count"
            hint="Activities always count."
            options={ROLE_OPTIONS}
          />
          <PillField control={control} name="body" label="Listed under" options={BODY_OPTIONS} />
        </>
      )}
    </FormSheet>
  );
}
