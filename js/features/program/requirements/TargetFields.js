import {useController} from 'react-hook-form';
import {Stepper} from '../../../components/controls/Stepper';
import {PillField} from '../../../components/forms/PillField';
import {listOptions} from '../../../domain/text/labels';

export const REQUIREMENT_ROLE_LABELS = {primary: 'Primary only', any: 'Any role'};

const MAX_MINIMUM = 9999;
const ROLE_OPTIONS = listOptions(REQUIREMENT_ROLE_LABELS);

/** The `minimum` and `role` fields of a requirement's form. */
export function TargetFields({control, roleHint}) {
  const {field: minimum} = useController({control, name: 'minimum'});
  return (
    <>
      <Stepper label="Minimum" maximum={MAX_MINIMUM} value={minimum.value} onChange={minimum.onChange} />
      <PillField control={control} name="role" label="Cases that count" hint={roleHint} options={ROLE_OPTIONS} />
    </>
  );
}
