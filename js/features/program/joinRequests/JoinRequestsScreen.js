import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useApiQuery} from '../../../api/hooks';
import {Text} from '../../../components/content/Text';
import {Avatar} from '../../../components/content/Thumbnail';
import {Button} from '../../../components/controls/Button';
import {Columns, Grid, Row} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {Badge} from '../../../components/status/Badge';
import {EmptyState} from '../../../components/status/EmptyState';
import {MessageCard} from '../../../components/status/MessageCard';
import {QueryContent} from '../../../components/status/QueryContent';
import {SkeletonCard} from '../../../components/status/Skeleton';
import {toCalendarDate} from '../../../domain/calendar/dates';
import {formatRelativeDate} from '../../../domain/text/formatting';
import {MEMBER_ROLE_LABELS} from '../../../domain/text/labels';
import {selectToday} from '../../../state/deviceSlice';
import {useIsWideLayout} from '../../../theme/theme';
import {InviteSheet} from '../invitations/InviteSheet';
import {ApprovalSheet, DeclineSheet} from './JoinRequestSheets';

const SKELETON = (
  <Columns>
    <SkeletonCard height={96} />
    <SkeletonCard height={96} />
  </Columns>
);

function RequestCard({request, onApprove, onDecline}) {
  const today = useSelector(selectToday);
  return (
    <MessageCard leading={<Avatar name={request.displayName} />} title={request.displayName} message={request.email}>
      <Row wrap spread>
        <Badge label={`Asked to join as ${MEMBER_ROLE_LABELS[request.role].toLowerCase()}`} />
        <Text variant="caption" color="textMuted">
          {formatRelativeDate(toCalendarDate(request.requestedAt), today)}
        </Text>
      </Row>
      <Grid columnCount={2}>
        <Button
          isCompact
          label="Decline"
          accessibilityLabel={`Decline ${request.displayName}`}
          variant="subtle"
          onPress={() => onDecline(request)}
        />
        <Button
          isCompact
          label="Approve"
          accessibilityLabel={`Approve ${request.displayName}`}
          onPress={() => onApprove(request)}
        />
      </Grid>
    </MessageCard>
  );
}

function RequestList({requests, onInvite, ...cardProps}) {
  const columnCount = useIsWideLayout() ? 2 : 1;
  if (requests.length === 0) {
    return (
      <EmptyState
        icon="account-check-outline"
        title="No one is waiting"
        message="People who find your program and ask to join appear here.">
        <Button label="Invite someone" variant="outlined" onPress={onInvite} />
      </EmptyState>
    );
  }
  return (
    <>
      <Text color="textMuted">Anyone can ask to join, so check the email address before you approve.</Text>
      <Grid columnCount={columnCount} gap="md">
        {requests.map((request) => (
          <RequestCard key={request.id} request={request} {...cardProps} />
        ))}
      </Grid>
    </>
  );
}

export function JoinRequestsScreen() {
  const query = useApiQuery('/program/join-requests');
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const [requestToApprove, setRequestToApprove] = useState(null);
  const [requestToDecline, setRequestToDecline] = useState(null);
  return (
    <Screen title="Join requests" width="full" onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={SKELETON}>
        {({items}) => (
          <RequestList
            requests={items}
            onApprove={setRequestToApprove}
            onDecline={setRequestToDecline}
            onInvite={() => setIsInviteOpen(true)}
          />
        )}
      </QueryContent>
      {requestToApprove && <ApprovalSheet request={requestToApprove} onDismiss={() => setRequestToApprove(null)} />}
      {requestToDecline && <DeclineSheet request={requestToDecline} onDismiss={() => setRequestToDecline(null)} />}
      {isInviteOpen && <InviteSheet onDismiss={() => setIsInviteOpen(false)} />}
    </Screen>
  );
}
