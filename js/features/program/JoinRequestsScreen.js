import {useState} from 'react';
import {useApiQuery} from '../../api/hooks';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Columns, Grid, Row} from '../../components/Layout';
import {MessageCard} from '../../components/MessageCard';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {SkeletonCard} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {Avatar} from '../../components/Thumbnail';
import {getToday, toCalendarDate} from '../../domain/dates';
import {formatRelativeDate} from '../../domain/formatting';
import {MEMBER_ROLE_LABELS} from '../../domain/labels';
import {useIsWideLayout} from '../../theme/theme';
import {InviteSheet} from './InviteSheet';
import {ApprovalSheet, DeclineSheet} from './JoinRequestSheets';

const SKELETON = (
  <Columns>
    <SkeletonCard height={96} />
    <SkeletonCard height={96} />
  </Columns>
);

function RequestCard({request, onApprove, onDecline}) {
  return (
    <MessageCard leading={<Avatar name={request.displayName} />} title={request.displayName} message={request.email}>
      <Row wrap spread>
        <Badge label={`Asked to join as ${MEMBER_ROLE_LABELS[request.role].toLowerCase()}`} />
        <Text variant="caption" color="textMuted">
          {formatRelativeDate(toCalendarDate(request.requestedAt), getToday())}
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
