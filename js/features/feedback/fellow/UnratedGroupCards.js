import {useState} from 'react';
import {useSelector} from 'react-redux';
import {CaseRow} from '../../../components/cases/CaseRow';
import {Button} from '../../../components/controls/Button';
import {RowGroup} from '../../../components/layout/Card';
import {Sheet} from '../../../components/sheets/Sheet';
import {GROUP_LABELS} from '../../../domain/operations/groups';
import {formatCount, formatRelativeDate, joinDetails} from '../../../domain/text/formatting';
import {selectToday} from '../../../state/deviceSlice';
import {selectProcedureLookup} from '../../../sync/recordSelectors';
import {GroupCard} from '../charts/GroupCards';
import {selectActiveRequests, selectCanRequestFeedback, selectUnratedGroups} from './feedbackSelectors';
import {RequestFeedbackSheet} from './RequestFeedbackSheet';

// Only recent cases are offered. Case detail can request feedback on an older one.
const OFFERED_CASE_COUNT = 5;

function CaseChoiceSheet({cases, onDismiss}) {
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

/** The procedure groups in which the fellow has cases and no feedback, each with a way to ask for some. */
export function UnratedGroupCards() {
  const unratedGroups = useSelector(selectUnratedGroups);
  const canRequest = useSelector(selectCanRequestFeedback);
  const requestedCaseIds = new Set(useSelector(selectActiveRequests).map((request) => request.caseId));
  const [offeredCases, setOfferedCases] = useState(null);
  const isRequestable = (record) => !requestedCaseIds.has(record.id) && record.syncState !== 'error';

  const renderAskButton = (group, cases) => (
    <Button
      isCompact
      label="Ask"
      accessibilityLabel={`Ask for feedback: ${GROUP_LABELS[group]}`}
      variant="outlined"
      onPress={() => setOfferedCases(cases.filter(isRequestable).slice(0, OFFERED_CASE_COUNT))}
    />
  );

  return (
    <>
      {unratedGroups.map(({group, cases}) => (
        <GroupCard
          key={group}
          group={group}
          subtitle={`${formatCount(cases.length, 'case')}, no feedback yet`}
          trailing={canRequest && cases.some(isRequestable) && renderAskButton(group, cases)}
        />
      ))}
      {offeredCases && <CaseChoiceSheet cases={offeredCases} onDismiss={() => setOfferedCases(null)} />}
    </>
  );
}
