import {useState} from 'react';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {Field} from '../../components/Field';
import {PillGroup} from '../../components/Pill';
import {Sheet} from '../../components/Sheet';
import {Stepper} from '../../components/Stepper';
import {SwitchRow} from '../../components/SwitchRow';
import {listOptions} from '../../domain/labels';

export const REQUIREMENT_ROLE_LABELS = {primary: 'Primary only', any: 'Any role'};
export const REQUIREMENT_BODIES = ['AUPO', 'ASRS'];

const MAX_MINIMUM = 9999;

/** Edits a copy of `requirement`, and passes it to `onApply`. */
export function RequirementSheet({requirement, onApply, onDismiss}) {
  const [values, setValues] = useState(requirement);
  const bindField = (name) => ({
    value: values[name],
    onChange: (value) => setValues((current) => ({...current, [name]: value})),
  });
  return (
    <Sheet
      title={requirement.label}
      footer={<Button label="Done" onPress={() => onApply(values)} />}
      onDismiss={onDismiss}>
      <RowGroup>
        <SwitchRow
          title="Track this requirement"
          subtitle="Counts toward progress and pace"
          {...bindField('isTracked')}
        />
      </RowGroup>
      {values.isTracked && (
        <>
          <Stepper label="Minimum" maximum={MAX_MINIMUM} {...bindField('minimum')} />
          <Field label="Cases that count" hint="Activities always count.">
            <PillGroup label="Cases that count" options={listOptions(REQUIREMENT_ROLE_LABELS)} {...bindField('role')} />
          </Field>
          <Field label="Listed under">
            <PillGroup
              label="Listed under"
              options={REQUIREMENT_BODIES.map((body) => ({value: body, label: body}))}
              {...bindField('body')}
            />
          </Field>
        </>
      )}
    </Sheet>
  );
}
