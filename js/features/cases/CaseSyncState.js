import {Badge} from '../../components/Badge';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Grid, Row} from '../../components/Layout';
import {Text} from '../../components/Text';
import {RetryButton} from './OwnCaseRow';

const SYNC_STATES = {
  pending: {badge: {label: 'Pending', tone: 'warning', icon: 'cloud-upload-outline'}, message: 'Saved on this device'},
  synced: {badge: {label: 'Synced', tone: 'success', icon: 'cloud-check-outline'}, message: 'Saved to your account'},
};

export function CaseSyncState({record, onEdit}) {
  if (record.syncState === 'error') {
    return (
      <>
        <Banner tone="error" message={`Couldn’t sync. ${record.syncError.message}`} />
        <Grid columnCount={2}>
          <Button isCompact label="Edit" icon="pencil-outline" variant="outlined" onPress={onEdit} />
          <RetryButton record={record} variant="outlined" />
        </Grid>
      </>
    );
  }
  const {badge, message} = SYNC_STATES[record.syncState];
  return (
    <Row wrap aria-live="polite">
      <Badge {...badge} />
      <Text variant="caption" color="textMuted">
        {message}
      </Text>
    </Row>
  );
}
