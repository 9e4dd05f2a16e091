import {useRef} from 'react';
import {useSelector} from 'react-redux';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {RowGroup} from '../../components/layout/Card';
import {Banner} from '../../components/status/Banner';
import {matchAttending} from '../../domain/text/attendingNames';
import {selectAttendings, selectFellowship} from '../../sync/accountSelectors';
import {NoteField} from '../feedback/fellow/NoteField';
import {FieldFrame} from './FieldFrame';
import {useFieldError, useFieldValue, useFormContext, useFormState} from './formHooks';

function RequestNoteField() {
  const {changeValues} = useFormContext();
  const attendingName = useFieldValue('attendingName');
  const note = useFieldValue('note');
  const error = useFieldError('note');
  const {programId} = useSelector(selectFellowship);
  const attendings = useSelector((state) => selectAttendings(state, programId));
  const inputRef = useRef(null);
  return (
    <FieldFrame field="note" focusRef={inputRef}>
      <NoteField
        ref={inputRef}
        isAttendingLinked={!attendingName || Boolean(matchAttending(attendingName, attendings))}
        value={note}
        error={error}
        onChangeText={(text) => changeValues({note: text})}
      />
    </FieldFrame>
  );
}

export function FeedbackRequestFields() {
  const {changeValues} = useFormContext();
  const canRequest = useFormState((state) => state.canRequestFeedback);
  const isBlocked = useFormState((state) => state.isRequestBlocked);
  const isRequested = useFieldValue('isFeedbackRequested');
  return (
    <>
      {canRequest && (
        <RowGroup>
          <SwitchRow
            title="Request feedback"
            value={isRequested}
            onChange={(isFeedbackRequested) => changeValues({isFeedbackRequested})}
          />
        </RowGroup>
      )}
      {isRequested && <RequestNoteField />}
      {isBlocked && (
        <Banner
          tone="warning"
          message="Your program has turned feedback off, so your request and its note won’t be sent."
        />
      )}
    </>
  );
}
