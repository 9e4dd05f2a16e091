import {useWatch} from 'react-hook-form';
import {Banner} from '../../../components/status/Banner';
import {describeExcludedCases} from '../../../domain/setup/excludedCases';

/** Returns the `notice` of a FormSheet if the fellowship dates in `form` exclude cases of `person`, or else null. */
export function useExclusionNotice(form, person) {
  const assignment = useWatch({control: form.control});
  const message = assignment.role === 'fellow' && describeExcludedCases(person, assignment);
  return message ? <Banner tone="warning" message={message} /> : null;
}
