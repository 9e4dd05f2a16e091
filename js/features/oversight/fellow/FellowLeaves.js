import {useState} from 'react';
import {Text} from '../../../components/content/Text';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {Button, IconButton} from '../../../components/controls/Button';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {RowGroup} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Layout';
import {ListRow} from '../../../components/lists/ListRow';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {EmptyState} from '../../../components/status/EmptyState';
import {formatRange} from '../../../domain/calendar/dateRanges';
import {countDays} from '../../../domain/progress/trainingDays';
import {formatCount, joinDetails} from '../../../domain/text/formatting';
import {LeaveSheet} from './LeaveSheet';

const EXPLANATION = 'Leave pauses pace, reminders and Stopped logging. Plana records the dates, never the reason.';

const formatLeave = ({start, end}) => formatRange({from: start, to: end});

function describeLeave({start, end}, today) {
  return joinDetails(formatCount(countDays(start, end), 'day'), today <= end && (today < start ? 'Planned' : 'Now'));
}

export function FellowLeaves({overview: {log, today}}) {
  const {fellow} = log;
  const {leaves = []} = fellow.fellowship;
  const deleteLeave = useApiMutation('DELETE', '/oversight/fellows/{fellowId}/leaves/{leaveId}');
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const recordButton = (
    <Button label="Record leave" icon="plus" variant="outlined" onPress={() => setSheet({kind: 'edit'})} />
  );

  const renderRow = (leave) => (
    <ListRow
      key={leave.id}
      leading={<Thumbnail icon="pause-circle-outline" />}
      title={formatLeave(leave)}
      subtitle={describeLeave(leave, today)}
      action={
        <IconButton
          label={`Remove leave ${formatLeave(leave)}`}
          icon="trash-can-outline"
          color="textMuted"
          onPress={() => setSheet({kind: 'remove', leave})}
        />
      }
      onPress={() => setSheet({kind: 'edit', leave})}
    />
  );

  return (
    <>
      {leaves.length === 0 ? (
        <RowGroup>
          <EmptyState isCompact icon="pause-circle-outline" title="No leave recorded" message={EXPLANATION}>
            {recordButton}
          </EmptyState>
        </RowGroup>
      ) : (
        <>
          <RowGroup>{leaves.map(renderRow)}</RowGroup>
          <Text variant="caption" color="textMuted">
            {EXPLANATION}
          </Text>
          <Row>{recordButton}</Row>
        </>
      )}
      {sheet?.kind === 'edit' && <LeaveSheet fellow={fellow} leave={sheet.leave} onDismiss={closeSheet} />}
      {sheet?.kind === 'remove' && (
        <ConfirmSheet
          isDestructive
          title="Remove this leave?"
          message={`${formatLeave(sheet.leave)} will count toward pace again.`}
          confirmLabel="Remove"
          onConfirm={() => deleteLeave({path: {fellowId: fellow.id, leaveId: sheet.leave.id}}, 'Leave removed')}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
