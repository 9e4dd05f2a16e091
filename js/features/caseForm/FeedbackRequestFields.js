import {RowGroup} from '../../components/Card';
import {SwitchRow} from '../../components/SwitchRow';
import {TextField} from '../../components/TextField';
import {MAX_LENGTHS} from '../../domain/caseValidation';

export function FeedbackRequestFields({values, errors, inputRefs, setField}) {
  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Request feedback"
          subtitle={`Ask ${values.attendingName || 'your attending'} about this case`}
          value={values.isFeedbackRequested}
          onChange={(isRequested) => setField('isFeedbackRequested', isRequested)}
        />
      </RowGroup>
      {values.isFeedbackRequested && (
        <TextField
          ref={inputRefs.note}
          multiline
          label="Note (optional)"
          placeholder="What would you like feedback on?"
          value={values.note}
          error={errors.note}
          maxLength={MAX_LENGTHS.note}
          onChangeText={(text) => setField('note', text)}
        />
      )}
    </>
  );
}
