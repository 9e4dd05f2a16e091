import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {Grid, Row} from '../../components/layout/Layout';
import {RefusalBanner} from '../syncStatus/RefusalBanner';
import {SyncStateBadge} from '../syncStatus/SyncStateBadge';
import {RetryButton} from './RetryButton';

const SAVED_STATES = {
  pending: {icon: 'cloud-upload-outline', message: 'Saved on this device'},
  synced: {icon: 'cloud-check-outline', message: 'Saved to your account'},
};

export function CaseSyncState({record, onEdit}) {
  if (record.syncState === 'error') {
    return (
      <>
        <RefusalBanner syncError={record.syncError} />
        <Grid columnCount={2}>
          <Button isCompact label="Edit" icon="pencil-outline" variant="outlined" onPress={onEdit} />
          <RetryButton record={record} variant="outlined" />
        </Grid>
      </>
    );
  }
  const {icon, message} = SAVED_STATES[record.syncState];
  return (
    <Row wrap aria-live="polite">
      <SyncStateBadge syncState={record.syncState} icon={icon} />
      <Text variant="caption" color="textMuted">
        {message}
      </Text>
    </Row>
  );
}
