import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../../../components/content/Text';
import {Button} from '../../../components/controls/Button';
import {RowGroupItem} from '../../../components/layout/Card';
import {Stack} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {VirtualList} from '../../../components/lists/VirtualList';
import {EmptyState} from '../../../components/status/EmptyState';
import {VirtualTable} from '../../../components/tables/VirtualTable';
import {countRecords} from '../../../domain/caseImport/preview';
import {formatRecordCounts} from '../../../domain/text/recordCounts';
import {useIsStaffTableLayout} from '../../../theme/layout';
import {useIsWideLayout} from '../../../theme/theme';
import {SPACING} from '../../../theme/tokens';
import {StepHeading} from '../StepHeading';
import {PreviewFilter} from './PreviewFilter';
import {getPreviewColumns, PreviewListRow, renderRowStatus} from './PreviewRows';
import {RequirementChanges} from './RequirementChanges';
import {ReviewNotices} from './ReviewNotices';
import {RowSheet} from './RowSheet';

const EMPTY_STATES = {
  ready: {
    icon: 'table-off',
    tone: 'warning',
    title: 'Nothing to import',
    message: 'Every row is already in your log or has a problem.',
  },
  duplicates: {icon: 'check', title: 'No repeats', message: 'None of these rows is in your log yet.'},
  problems: {icon: 'check', tone: 'success', title: 'No problems', message: 'Every row passed the checks.'},
};
const LIST_HINTS = {
  ready: 'Select a row to correct it or leave it out.',
  duplicates: 'These rows are left out, so nothing counts twice. Select one to import it anyway.',
  problems: 'These rows are left out. Select one to correct it.',
};
const LIST_NAMES = ['ready', 'problems', 'duplicates'];

const getRowKey = ({key}) => key;

export function ReviewStep({fileName, sourceType, wizard, onClose}) {
  const {preview, confirmImport} = wizard;
  const isWide = useIsWideLayout();
  const isTable = useIsStaffTableLayout();
  const [chosenListName, setChosenListName] = useState(null);
  const [openRowKey, setOpenRowKey] = useState(null);
  // The header remounts when the list becomes a table, so its state is here.
  const [areRequirementsExpanded, setAreRequirementsExpanded] = useState(false);
  const listName = chosenListName ?? LIST_NAMES.find((name) => preview[name].length > 0) ?? 'ready';
  const rows = preview[listName];
  // A correction can move the open row to another list.
  const openRow =
    openRowKey &&
    [listName, ...LIST_NAMES].flatMap((name) => preview[name].find(({key}) => key === openRowKey) ?? [])[0];

  const renderItem = ({item, index}) => (
    <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
      <PreviewListRow row={item} onPress={() => setOpenRowKey(item.key)} />
    </RowGroupItem>
  );
  const header = (
    <Stack style={styles.header}>
      <StepHeading
        stepNumber={3}
        title="Review the rows"
        message={`Your log doesn’t change until you import ${fileName}.`}
      />
      <PreviewFilter preview={preview} listName={listName} onChange={setChosenListName} />
      <ReviewNotices listName={listName} wizard={wizard} />
      {listName === 'ready' && rows.length > 0 && (
        <RequirementChanges
          rows={rows}
          isExpanded={areRequirementsExpanded}
          onChangeExpanded={setAreRequirementsExpanded}
        />
      )}
      {rows.length > 0 && (
        <Text variant="caption" color="textMuted">
          {LIST_HINTS[listName]}
        </Text>
      )}
    </Stack>
  );
  const footer = (
    <Stack fill style={isWide && styles.wideFooter}>
      {preview.ready.length > 0 ? (
        <Button label={`Import ${formatRecordCounts(countRecords(preview.ready))}`} onPress={confirmImport} />
      ) : (
        <Button label={`Choose another ${sourceType}`} variant="outlined" onPress={onClose} />
      )}
    </Stack>
  );
  const listProps = {
    keyExtractor: getRowKey,
    ListEmptyComponent: <EmptyState isCompact {...EMPTY_STATES[listName]} />,
    bottomSpace: SPACING.xl,
  };
  return (
    <Screen title="Import cases" width="full" isScrollable={false} footer={footer}>
      {isTable ? (
        <VirtualTable
          label="Rows"
          columns={getPreviewColumns(rows)}
          records={rows}
          gap="sm"
          intro={header}
          renderNote={renderRowStatus}
          onPressRow={({key}) => setOpenRowKey(key)}
          {...listProps}
        />
      ) : (
        <VirtualList data={rows} renderItem={renderItem} ListHeaderComponent={header} {...listProps} />
      )}
      {openRow && <RowSheet row={openRow} wizard={wizard} onDismiss={() => setOpenRowKey(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: SPACING.md},
  wideFooter: {alignItems: 'flex-end'},
});
