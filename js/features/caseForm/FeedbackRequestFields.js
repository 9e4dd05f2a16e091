import {memo, useRef} from 'react';
import {useSelector} from 'react-redux';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {RowGroup} from '../../components/layout/Card';
import {matchAttending} from '../../domain/text/attendingNames';
import {selectAttendings, selectFellowship} from '../../sync/accountSelectors';
import {NoteField} from '../feedback/fellow/NoteField';
import {FieldFrame} from './FieldFrame';

export const FeedbackRequestFields = memo(({attendingName, isRequested, note, error, onChange}) => {
  const {programId} = useSelector(selectFellowship);
  const attendings = useSelector((state) => selectAttendings(state, programId));
  const inputRef = useRef(null);
  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Request feedback"
          value={isRequested}
          onChange={(isFeedbackRequested) => onChange({isFeedbackRequested})}
        />
      </RowGroup>
      {isRequested && (
        <FieldFrame field="note" error={error} focusRef={inputRef}>
          <NoteField
            ref={inputRef}
            isAttendingLinked={!attendingName || Boolean(matchAttending(attendingName, attendings))}
            value={note}
            error={error}
            onChangeText={(text) => onChange({note: text})}
          />
        </FieldFrame>
      )}
    </>
  );
});
