import {useState} from 'react';
import {useSelector} from 'react-redux';
import {CaseRow} from '../../../components/cases/CaseRow';
import {RowGroup} from '../../../components/layout/Card';
import {Sheet} from '../../../components/sheets/Sheet';
import {formatRelativeDate, joinDetails} from '../../../domain/text/formatting';
import {selectToday} from '../../../state/deviceSlice';
import {selectProcedureLookup} from '../../../sync/recordSelectors';
import {RequestFeedbackSheet} from './RequestFeedbackSheet';

/** Requests feedback on one of `cases`. */
export function CaseChoiceSheet({cases, onDismiss}) {
  const today = useSelector(selectToday);
  const getProcedure = useSelector(selectProcedureLookup);
  const [chosenCase, setChosenCase] = useState(null);
  if (chosenCase) {
    return <RequestFeedbackSheet record={chosenCase} onDismiss={onDismiss} />;
  }
  return (
    <Sheet title="Ask about which case?" onDismiss={onDismiss}>
      <RowGroup>
        {cases.map((record) => (
          <CaseRow
            key={record.id}
            record={record}
            procedure={getProcedure(record.procedureId)}
            subtitle={joinDetails(formatRelativeDate(record.surgeryDate, today), record.attendingName)}
            onPress={() => setChosenCase(record)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
