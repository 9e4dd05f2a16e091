import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useApiQuery} from '../../../api/hooks';
import {Button} from '../../../components/controls/Button';
import {Screen} from '../../../components/layout/Screen';
import {QueryContent} from '../../../components/status/QueryContent';
import {usePermission} from '../../../session/usePermission';
import {selectUserId} from '../../../state/sessionSlice';
import {ShareSignedPdfButton} from '../ShareSignedPdfButton';
import {SIGNED_LOG_SKELETON, SignedLogDetail} from '../SignedLogDetail';
import {RevokeSheet} from './RevokeSheet';

/** One signed log, as staff see it. */
export function FellowSignedLogScreen({route}) {
  const {attestationId} = route.params;
  const userId = useSelector(selectUserId);
  const canSign = usePermission('sign_logs');
  const [isRevokeOpen, setIsRevokeOpen] = useState(false);
  const query = useApiQuery('/program/signed-logs/{attestationId}', {path: {attestationId}});
  const signedLog = query.currentData?.signedLog;
  const isUnrevoked = Boolean(signedLog) && signedLog.status !== 'revoked';
  const footer = isUnrevoked && (
    <ShareSignedPdfButton documentPath="/program/signed-logs/{attestationId}/document" attestationId={attestationId} />
  );
  return (
    <Screen
      title={signedLog?.fellowName ?? 'Signed log'}
      eyebrow={signedLog && 'Signed log'}
      footer={footer}
      onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={SIGNED_LOG_SKELETON}>
        {(detail) => <SignedLogDetail {...detail} />}
      </QueryContent>
      {isUnrevoked && canSign && signedLog.fellowId !== userId && (
        <Button isCompact label="Revoke signature" variant="destructive" onPress={() => setIsRevokeOpen(true)} />
      )}
      {isRevokeOpen && signedLog && <RevokeSheet signedLog={signedLog} onDismiss={() => setIsRevokeOpen(false)} />}
    </Screen>
  );
}
