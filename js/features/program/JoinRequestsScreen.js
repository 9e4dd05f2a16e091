import {useState} from 'react';
import {useApiQuery} from '../../api/hooks';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {EmptyState} from '../../components/EmptyState';
import {GuardedFormSheet} from '../../components/GuardedFormSheet';
import {Grid, Row, Stack} from '../../components/Layout';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {SkeletonCard} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {Avatar} from '../../components/Thumbnail';
import {useSubmitForm} from '../../components/useSubmitForm';
import {getToday, toCalendarDate} from '../../domain/dates';
import {formatRelativeDate} from '../../domain/formatting';
import {MEMBER_ROLE_LABELS} from '../../domain/labels';
import {useIsWideLayout} from '../../theme/theme';
import {InviteSheet} from './InviteSheet';
import {buildAssignmentValues} from './roleAssignment';
import {RoleFields} from './RoleFields';
import {useProgramMutation} from './useProgramMutation';

function ApprovalSheet({request, onDismiss}) {
  const approveRequest = useProgramMutation('POST', '/program/join-requests/{memberId}/approve');
  const form = useSubmitForm({
    defaultValues: buildAssignmentValues(request),
    async onSubmit(body) {
      await approveRequest({path: {memberId: request.id}, body}, `${request.displayName} joined the program`);
      onDismiss();
    },
  });
  return (
    <GuardedFormSheet
      title={`Approve ${request.displayName}`}
      submitLabel="Add to program"
      form={form}
      onDismiss={onDismiss}>
      <Text color="textMuted">{request.email}</Text>
      <RoleFields form={form} />
    </GuardedFormSheet>
  );
}

function DeclineSheet({request, onDismiss}) {
  const declineRequest = useProgramMutation('POST', '/program/join-requests/{memberId}/decline');
  return (
    <ConfirmSheet
      title={`Decline ${request.displayName}?`}
      message="They’ll see that the request was declined. You can still invite them later."
      confirmLabel="Decline request"
      isDestructive
      onConfirm={() => declineRequest({path: {memberId: request.id}}, 'Request declined')}
      onDismiss={onDismiss}
    />
  );
}

function RequestCard({request, onApprove, onDecline}) {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={request.displayName} />
        <Stack fill gap="none">
          <Text variant="heading">{request.displayName}</Text>
          <Text selectable variant="caption" color="textMuted">
            {request.email}
          </Text>
        </Stack>
      </Row>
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
    </Card>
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
      <QueryContent query={query} skeleton={<SkeletonCard />}>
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
