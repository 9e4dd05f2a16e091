import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Text} from '../../../components/content/Text';
import {Button} from '../../../components/controls/Button';
import {SwitchRow} from '../../../components/controls/SwitchRow';
import {RowGroupItem} from '../../../components/layout/Card';
import {Stack} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {VirtualList} from '../../../components/lists/VirtualList';
import {editField, hasBuckle, listPossibleBuckles, toggleBuckle} from '../../../domain/caseImport/rowEdits';
import {formatRowNumbers} from '../../../domain/caseImport/textKeys';
import {formatCount, joinDetails} from '../../../domain/text/formatting';
import {selectProcedures} from '../../../sync/recordSelectors';
import {SPACING} from '../../../theme/tokens';
import {getFieldTexts} from './rowTexts';

const getRowKey = ({key}) => key;

/** Marks the repairs that had a buckle, which their CPT number does not show. */
export function BucklesStep({wizard: {preview, rowEdits, editRows, openStep}}) {
  const procedures = useSelector(selectProcedures);
  const rows = useMemo(() => listPossibleBuckles(preview.ready), [preview]);
  const toggleRow = (row) =>
    editRows({[row.key]: editField(rowEdits[row.key], 'procedureId', toggleBuckle(row, procedures))});

  function renderItem({item: row, index}) {
    const {procedureId, surgeryDate, attendingName, role, eye, patientCode} = getFieldTexts(row);
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
        <SwitchRow
          title={joinDetails(surgeryDate, procedureId)}
          subtitle={`${joinDetails(role, attendingName)}\n${joinDetails(formatRowNumbers(row.source.rowNumbers), eye, patientCode)}`}
          value={hasBuckle(row)}
          onChange={() => toggleRow(row)}
        />
      </RowGroupItem>
    );
  }
  const header = (
    <Text color="textMuted" style={styles.header}>
      CPT 67108 and 67113 are the same with or without a buckle. Turn on each repair that had one.
    </Text>
  );
  const footer = (
    <Stack fill>
      <Button
        label={`Done: ${formatCount(rows.filter(hasBuckle).length, 'buckle')}`}
        onPress={() => openStep('review')}
      />
    </Stack>
  );
  return (
    <Screen title="Mark buckles" isScrollable={false} footer={footer}>
      <VirtualList
        data={rows}
        renderItem={renderItem}
        keyExtractor={getRowKey}
        ListHeaderComponent={header}
        bottomSpace={SPACING.xl}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: SPACING.md},
});
