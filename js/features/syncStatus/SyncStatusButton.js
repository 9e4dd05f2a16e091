import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Touchable} from '../../components/controls/Touchable';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Badge} from '../../components/status/Badge';
import {selectSyncStatus} from '../../sync/statusSelectors';
import {MIN_TOUCH_SIZE, RADII} from '../../theme/tokens';

export const SYNC_STATUS_BADGES = {
  synced: {label: 'Synced', tone: 'success', icon: 'cloud-check-outline'},
  syncing: {label: 'Syncing', tone: 'brand', icon: 'cloud-sync-outline'},
  offline: {label: 'Offline', tone: 'warning', icon: 'cloud-off-outline'},
  failed: {label: 'Not synced', tone: 'warning', icon: 'cloud-alert-outline'},
  refused: {label: 'Needs attention', tone: 'error', icon: 'cloud-alert-outline'},
};

export function SyncStatusButton() {
  const openScreen = useOpenScreen();
  const badge = SYNC_STATUS_BADGES[useSelector(selectSyncStatus)];
  return (
    <Touchable label={`Sync status: ${badge.label}`} onPress={() => openScreen('SyncStatus')} style={styles.button}>
      <Badge {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.pill},
});
