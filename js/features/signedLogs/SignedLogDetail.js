import {useState} from 'react';
import {Stack} from '../../components/layout/Layout';
import {Banner} from '../../components/status/Banner';
import {SkeletonCard, SkeletonRows} from '../../components/status/Skeleton';
import {formatChangeCounts} from '../../domain/documents/logChanges';
import {ChangesSheet} from './ChangesSheet';
import {SignedTotals} from './RoleCountTable';
import {SignatureCard} from './SignatureCard';

export const SIGNED_LOG_SKELETON = (
  <Stack>
    <SkeletonCard height={100} />
    <SkeletonRows />
  </Stack>
);

/** A signature, the changes since, and its totals. */
export function SignedLogDetail({signedLog, changes}) {
  const [areChangesOpen, setAreChangesOpen] = useState(false);
  const changeCounts = formatChangeCounts(changes);
  return (
    <>
      <SignatureCard signedLog={signedLog} />
      {changeCounts !== '' && (
        <Banner
          tone="warning"
          icon="information-outline"
          message={`${changeCounts} changed since signing.`}
          action={{label: 'Review', onPress: () => setAreChangesOpen(true)}}
        />
      )}
      <SignedTotals totals={signedLog.totals} />
      {areChangesOpen && <ChangesSheet changes={changes} onDismiss={() => setAreChangesOpen(false)} />}
    </>
  );
}
