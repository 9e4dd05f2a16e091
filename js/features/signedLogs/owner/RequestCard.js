import {useState} from 'react';
import {Text} from '../../../components/content/Text';
import {Button} from '../../../components/controls/Button';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {Row} from '../../../components/layout/Layout';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {MessageCard} from '../../../components/status/MessageCard';
import {formatLongPeriod} from '../../../domain/documents/periods';
import {formatCount, formatLocalDate, joinDetails} from '../../../domain/text/formatting';

const WAITING_CONTENT = {
  card: {icon: 'clock-outline', title: 'Waiting for your director'},
  removal: {
    title: 'Withdraw this request?',
    message: 'You can ask again at any time.',
    confirmLabel: 'Withdraw request',
  },
  removalLabel: 'Withdraw',
};
const DECLINED_CONTENT = {
  card: {icon: 'alert-outline', tone: 'warning', title: 'Your director didn’t sign'},
  removal: {
    title: 'Dismiss this request?',
    message: 'The reason will be removed too.',
    confirmLabel: 'Dismiss request',
  },
  removalLabel: 'Dismiss',
};

/** The user's own waiting or declined request. */
export function RequestCard({request, onAskAgain}) {
  const deleteRequest = useApiMutation('DELETE', '/sign-off-requests/{requestId}');
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const isDeclined = request.declineReason !== null;
  const content = isDeclined ? DECLINED_CONTENT : WAITING_CONTENT;
  return (
    <MessageCard {...content.card} message={formatLongPeriod(request)}>
      {isDeclined && <Text>“{request.declineReason}”</Text>}
      <Text variant="caption" color="textMuted">
        {request.programName}
        {'\n'}
        {joinDetails(formatCount(request.caseCount, 'case'), `Asked ${formatLocalDate(request.requestedAt)}`)}
      </Text>
      <Row wrap>
        {isDeclined && <Button isCompact label="Ask again" onPress={onAskAgain} />}
        <Button isCompact label={content.removalLabel} variant="subtle" onPress={() => setIsRemovalOpen(true)} />
      </Row>
      {isRemovalOpen && (
        <ConfirmSheet
          {...content.removal}
          isDestructive
          onConfirm={() => deleteRequest({path: {requestId: request.id}})}
          onDismiss={() => setIsRemovalOpen(false)}
        />
      )}
    </MessageCard>
  );
}
