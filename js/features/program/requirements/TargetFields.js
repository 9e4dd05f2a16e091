import {useController} from 'react-hook-form';
import {Stepper} from '../../../components/controls/Stepper';
import {PillField} from '../../../components/forms/PillField';
import {isActivityOnly} from '../../../domain/progress/pace';
import {listOptions} from '../../../domain/text/labels';

const MAX_MINIMUM = 9999;
const ROLE_LABELS = {primary: 'Primary only', any: 'Any role'};
const ROLE_OPTIONS = listOptions(ROLE_LABELS);
// By the key of each requirement that both cases and activities credit.
const ROLE_HINTS = {
  laser: 'Lasers logged as activities always count.',
  injection: 'Injections logged as activities always count.',
};

export const describeCountedRecords = (requirement) =>
  isActivityOnly(requirement) ? 'Logged as activities' : ROLE_LABELS[requirement.role];

/** The `minimum` field of the form of `requirement`, and its `role` field if cases credit it. */
export function TargetFields({control, requirement}) {
  const {field: minimum} = useController({control, name: 'minimum'});
  return (
    <>
      <Stepper label="Minimum" maximum={MAX_MINIMUM} value={minimum.value} onChange={minimum.onChange} />
      {!isActivityOnly(requirement) && (
        <PillField
          control={control}
          name="role"
          label="Cases that count"
          hint={ROLE_HINTS[requirement.key]}
          options={ROLE_OPTIONS}
        />
      )}
    </>
  );
}
