import {useApiQuery} from '../../../api/hooks';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {RowGroup} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {EmptyState} from '../../../components/status/EmptyState';
import {QueryContent} from '../../../components/status/QueryContent';
import {formatLongPeriod} from '../../../domain/documents/periods';
import {usePermission} from '../../../session/usePermission';
import {SignedLogRow} from '../SignedLogRow';

function RequestRow({request}) {
  const openScreen = useOpenScreen();
  const canSign = usePermission('sign_logs');
  const isWaiting = request.declineReason === null;
  return (
    <ListRow
      leading={isWaiting ? <Thumbnail icon="clock-outline" /> : <Thumbnail icon="alert-outline" tone="warning" />}
      title={formatLongPeriod(request)}
      subtitle={isWaiting ? 'Waiting for a director’s signature' : `Declined: “${request.declineReason}”`}
      onPress={isWaiting && canSign ? () => openScreen('SignOff', {requestId: request.id}) : undefined}
    />
  );
}

/** One fellow's requests and signed logs in the program. */
export function FellowSignedLogs({fellowId}) {
  const openScreen = useOpenScreen();
  const query = useApiQuery('/program/signed-logs', {query: {fellowId}});
  return (
    <QueryContent query={query}>
      {({requests, signedLogs}) =>
        requests.length + signedLogs.length === 0 ? (
          <EmptyState
            icon="check-decagram-outline"
            title="Nothing signed yet"
            message="The fellow asks for sign-off under More, in Signed log. The request then appears on the director’s Today."
          />
        ) : (
          <RowGroup>
            {requests.map((request) => (
              <RequestRow key={request.id} request={request} />
            ))}
            {signedLogs.map((signedLog) => (
              <SignedLogRow
                key={signedLog.id}
                signedLog={signedLog}
                onPress={() => openScreen('FellowSignedLog', {attestationId: signedLog.id})}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryContent>
  );
}
