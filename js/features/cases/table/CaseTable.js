import {useContext, useMemo} from 'react';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {VirtualTable} from '../../../components/tables/VirtualTable';
import {useHasAllCaseColumns} from '../../../theme/layout';
import {SelectionContext} from '../selection/rowSelection';
import {ALL_CASE_COLUMNS, COMPACT_CASE_COLUMNS} from './columns';

/**
 * The user's own `cases` in the wide layout. A row opens Case detail, or selects its case during a selection.
 * `lastColumn` follows the case's fields. Other props go to VirtualTable.
 */
export function CaseTable({cases, lastColumn, ...props}) {
  const openScreen = useOpenScreen();
  const {selectedIds, toggleCase} = useContext(SelectionContext) ?? {};
  const fieldColumns = useHasAllCaseColumns() ? ALL_CASE_COLUMNS : COMPACT_CASE_COLUMNS;
  const columns = useMemo(() => [...fieldColumns, lastColumn], [fieldColumns, lastColumn]);
  const openRow = ({id}) => openScreen('CaseDetail', {caseId: id});
  const toggleRow = toggleCase && (({id}) => toggleCase(id));
  return (
    <VirtualTable
      label="Cases"
      columns={columns}
      records={cases}
      selectedIds={selectedIds}
      onPressRow={selectedIds ? toggleRow : openRow}
      onLongPressRow={toggleRow}
      {...props}
    />
  );
}
