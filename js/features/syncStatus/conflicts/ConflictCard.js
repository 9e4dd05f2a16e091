import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Text} from '../../../components/content/Text';
import {Button} from '../../../components/controls/Button';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {useUndoToast} from '../../../components/hooks/useUndoToast';
import {RowGroup} from '../../../components/layout/Card';
import {Grid, Stack} from '../../../components/layout/Layout';
import {ListRow} from '../../../components/lists/ListRow';
import {selectCatalog, selectLocationsById} from '../../../sync/accountSelectors';
import {dismissConflicts, reopenConflict, restoreConflict, undoConflictRestore} from '../../../sync/recordActions';
import {selectProcedureLookup} from '../../../sync/recordSelectors';
import {useIsNarrowLayout} from '../../../theme/layout';
import {useTheme} from '../../../theme/theme';
import {RADII, SPACING, TONES} from '../../../theme/tokens';
import {listConflictRows, RECORD_NOUNS} from './conflictRows';

function ValueTile({fieldLabel, caption, text, tone}) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View
      accessible
      role="group"
      aria-label={`${fieldLabel}, ${caption.toLowerCase()}: ${text || 'Empty'}`}
      style={[styles.tile, {backgroundColor: colors[background]}]}>
      <Text variant="small" color={foreground}>
        {caption}
      </Text>
      <Text weight={text ? 'medium' : 'regular'} color={text ? 'text' : 'textMuted'}>
        {text || 'Empty'}
      </Text>
    </View>
  );
}

function describeCause({collection, record, lostValues}) {
  if (lostValues.deletedAt) {
    return `An edit on one device brought back this ${RECORD_NOUNS[collection]} after you deleted it on another.`;
  }
  return record.deletedAt ? 'Edited on one device and deleted on another.' : 'Changed on two devices.';
}

/**
 * Shows each lost value of a ConflictNotice beside the current one. `onOpen`, if given, makes the heading a button.
 */
export function ConflictCard({notice, title, onOpen}) {
  const dispatch = useDispatch();
  const showUndoToast = useUndoToast();
  const isNarrow = useIsNarrowLayout();
  const rows = listConflictRows(notice, {
    getProcedure: useSelector(selectProcedureLookup),
    locationsById: useSelector(selectLocationsById),
    requirements: useSelector(selectCatalog).requirements,
  });
  const [resolveConflict] = useAsyncAction(async (thunk, message, undoThunk) => {
    await dispatch(thunk);
    showUndoToast(message, undoThunk);
  });
  const restoredMessage = notice.lostValues.deletedAt ? 'Deleted again' : 'Edit restored';
  const restoreValues = () => resolveConflict(restoreConflict(notice), restoredMessage, undoConflictRestore(notice));
  const dismissNotice = () => resolveConflict(dismissConflicts([notice]), 'Notice dismissed', reopenConflict(notice));

  return (
    <RowGroup>
      <ListRow icon="call-split" title={title} subtitle={describeCause(notice)} onPress={onOpen} />
      <Stack style={styles.body}>
        {rows.map(({label, lostText, currentText}) => (
          <Stack key={label} gap="xs">
            <Text variant="caption" weight="semibold">
              {label}
            </Text>
            <Grid columnCount={isNarrow ? 1 : 2}>
              <ValueTile fieldLabel={label} caption="Replaced" text={lostText} tone="warning" />
              <ValueTile fieldLabel={label} caption="Now" text={currentText} tone="neutral" />
            </Grid>
          </Stack>
        ))}
        <Grid columnCount={2}>
          <Button
            isCompact
            label={notice.lostValues.deletedAt ? 'Delete again' : 'Restore'}
            variant={notice.lostValues.deletedAt ? 'destructive' : 'outlined'}
            onPress={restoreValues}
          />
          <Button isCompact label="Dismiss" variant="subtle" onPress={dismissNotice} />
        </Grid>
      </Stack>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  body: {padding: SPACING.lg, paddingTop: SPACING.md},
  tile: {flexGrow: 1, gap: 2, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.field},
});
