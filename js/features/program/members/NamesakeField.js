import {useState} from 'react';
import {PillGroup} from '../../../components/controls/Pill';
import {Field} from '../../../components/forms/Field';
import {Banner} from '../../../components/status/Banner';

const LABEL = 'Is this the same person?';
const OPTIONS = [
  {value: 'same', label: 'Same person'},
  {value: 'different', label: 'Different person'},
];
const STANDINGS = {
  member: {
    phrase: 'is already in your program',
    samePersonHint:
      'They need no second account. They can change their email in Profile. If they’ve lost the old account, remove it first.',
  },
  invited: {phrase: 'is already invited', samePersonHint: 'This replaces the earlier invitation.'},
  former: {phrase: 'was in your program', samePersonHint: 'Their past cases and answers go to the new account.'},
};
const DIFFERENT_PERSON_HINT = 'Add a middle name or initial above, so that fellows can tell the two apart.';

/** Asks whether a new faculty member is `namesake`, an IdentifiedAttending. `onClaim` gets their id, or null. */
export function NamesakeField({namesake, isClaimed, onClaim}) {
  const [answer, setAnswer] = useState(isClaimed ? 'same' : null);
  const {phrase, samePersonHint} = STANDINGS[namesake.standing];

  function chooseAnswer(value) {
    setAnswer(value);
    onClaim(value === 'same' && namesake.standing !== 'member' ? namesake.id : null);
  }

  return (
    <>
      <Banner tone="warning" message={`${namesake.name} ${phrase} as ${namesake.email}.`} />
      <Field label={LABEL} hint={{same: samePersonHint, different: DIFFERENT_PERSON_HINT}[answer]}>
        <PillGroup label={LABEL} options={OPTIONS} value={answer} onChange={chooseAnswer} />
      </Field>
    </>
  );
}
