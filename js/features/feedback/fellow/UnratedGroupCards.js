import {useSelector} from 'react-redux';
import {Button} from '../../../components/controls/Button';
import {GROUP_LABELS} from '../../../domain/operations/groups';
import {formatCount} from '../../../domain/text/formatting';
import {GroupCard} from '../charts/GroupCards';
import {selectActiveRequests, selectCanRequestFeedback, selectUnratedGroups} from './feedbackSelectors';

// Only recent cases are offered. Case detail can request feedback on an older one.
const OFFERED_CASE_COUNT = 5;

/** The procedure groups in which the fellow has cases and no feedback, each with a button for `onAsk(cases)`. */
export function UnratedGroupCards({onAsk}) {
  const unratedGroups = useSelector(selectUnratedGroups);
  const canRequest = useSelector(selectCanRequestFeedback);
  const requestedCaseIds = new Set(useSelector(selectActiveRequests).map((request) => request.caseId));
  const isRequestable = (record) => !requestedCaseIds.has(record.id) && record.syncState !== 'error';

  const renderAskButton = (group, cases) => (
    <Button
      isCompact
      label="Ask"
      accessibilityLabel={`Ask for feedback: ${GROUP_LABELS[group]}`}
      variant="outlined"
      onPress={() => onAsk(cases.filter(isRequestable).slice(0, OFFERED_CASE_COUNT))}
    />
  );

  return unratedGroups.map(({group, cases}) => (
    <GroupCard
      key={group}
      group={group}
      details={[formatCount(cases.length, 'case'), 'No feedback yet']}
      trailing={canRequest && cases.some(isRequestable) && renderAskButton(group, cases)}
    />
  ));
}
