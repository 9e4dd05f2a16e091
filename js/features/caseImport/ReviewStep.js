import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {RowGroupItem} from '../../components/layout/Card';
import {Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {VirtualList} from '../../components/lists/VirtualList';
import {Banner} from '../../components/status/Banner';
import {EmptyState} from '../../components/status/EmptyState';
import {listNewProcedures} from '../../domain/caseImport/preview';
import {formatCount} from '../../domain/text/formatting';
import {useIsWideLayout} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {PreviewFilter} from './PreviewFilter';
import {PreviewListRow, PreviewTableHeader, PreviewTableRow} from './PreviewRows';
import {StepHeading} from './StepHeading';

// In a narrower window, the table's eight columns would break words.
const TABLE_MIN_WIDTH = 1200;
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
  duplicates: 'These rows are skipped, so nothing counts twice.',
  problems: 'These rows are skipped. Go back to match their values, or fix the file and import it again.',
};

const getRowKey = ({rowNumber}) => String(rowNumber);

function ReviewNotices({preview, listName, onDropPatientCodes}) {
  const invalidCodeCount = preview.problems.filter(({errors}) => errors.patientCode).length;
  const newProcedureCount = listNewProcedures(preview.ready).length;
  return (
    <>
      {invalidCodeCount > 0 && (
        <Banner
          tone="warning"
          icon="shield-alert-outline"
          message={`${formatCount(invalidCodeCount, 'patient code')} can’t be saved. If that column holds record numbers, import without it.`}
          action={{label: 'Drop codes', onPress: onDropPatientCodes}}
        />
      )}
      {listName === 'ready' && newProcedureCount > 0 && (
        <Banner message={`This adds ${formatCount(newProcedureCount, 'custom procedure')} to your list.`} />
      )}
    </>
  );
}

export function ReviewStep({fileName, wizard: {preview, dropPatientCodes, confirmImport}, onClose}) {
  const isWide = useIsWideLayout();
  const {width, fontScale} = useWindowDimensions();
  const isTable = width / fontScale >= TABLE_MIN_WIDTH;
  const [chosenListName, setChosenListName] = useState(null);
  const listName = chosenListName ?? ['ready', 'problems', 'duplicates'].find((name) => preview[name].length > 0);
  const rows = preview[listName];

  function dropCodes() {
    setChosenListName(null);
    dropPatientCodes();
  }

  const renderItem = ({item, index}) => (
    <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
      {isTable && index === 0 && <PreviewTableHeader />}
      {isTable ? <PreviewTableRow row={item} /> : <PreviewListRow row={item} />}
    </RowGroupItem>
  );
  const header = (
    <Stack style={styles.header}>
      <StepHeading stepNumber={3} title="Review the cases" message={`Nothing from ${fileName} is saved yet.`} />
      <PreviewFilter preview={preview} listName={listName} onChange={setChosenListName} />
      <ReviewNotices preview={preview} listName={listName} onDropPatientCodes={dropCodes} />
      {rows.length > 0 && listName in LIST_HINTS && (
        <Text variant="caption" color="textMuted">
          {LIST_HINTS[listName]}
        </Text>
      )}
    </Stack>
  );
  const footer = (
    <Stack fill style={isWide && styles.wideFooter}>
      {preview.ready.length > 0 ? (
        <Button label={`Import ${formatCount(preview.ready.length, 'case')}`} onPress={confirmImport} />
      ) : (
        <Button label="Choose another file" variant="outlined" onPress={onClose} />
      )}
    </Stack>
  );
  return (
    <Screen title="Import cases" width="full" isScrollable={false} footer={footer}>
      <VirtualList
        data={rows}
        renderItem={renderItem}
        keyExtractor={getRowKey}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState isCompact {...EMPTY_STATES[listName]} />}
        bottomSpace={SPACING.xl}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: SPACING.md},
  wideFooter: {alignItems: 'flex-end'},
});
