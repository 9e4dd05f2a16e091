import {useSelector} from 'react-redux';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {RowGroup} from '../../components/layout/Card';
import {matchAttending} from '../../domain/text/attendingNames';
import {selectAttendings, selectFellowship} from '../../sync/accountSelectors';
import {NoteField} from '../feedback/fellow/NoteField';

export function FeedbackRequestFields({values, errors, inputRefs, setField}) {
  const {programId} = useSelector(selectFellowship);
  const attendings = useSelector((state) => selectAttendings(state, programId));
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
        <NoteField
          ref={inputRefs.note}
          isAttendingLinked={!values.attendingName || Boolean(matchAttending(values.attendingName, attendings))}
          value={values.note}
          error={errors.note}
          onChangeText={(text) => setField('note', text)}
        />
      )}
    </>
  );
}
