import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {MenuSheet} from '../../components/sheets/MenuSheet';
import {isFilterActive} from '../../domain/cases/caseFilter';
import {formatCount} from '../../domain/text/formatting';
import {usePermission} from '../../session/usePermission';
import {selectCases} from '../../sync/recordSelectors';
import {shareOwnCases} from '../exports/exportActions';
import {ExportButton} from '../exports/ExportButton';
import {OwnSummarySheet} from '../exports/OwnSummarySheet';
import {useExport} from '../exports/useExport';
import {selectFilterMenus, selectSearchIndex} from './caseSelectors';

function FilteredSummarySheet(props) {
  return (
    <OwnSummarySheet {...props} menus={useSelector(selectFilterMenus)} searchIndex={useSelector(selectSearchIndex)} />
  );
}

/** The export and import menu. `filteredCases` are those that match `filter`. */
export function CaseLogMenu({filter, filteredCases, isLogComplete}) {
  const openScreen = useOpenScreen();
  const cases = useSelector(selectCases);
  const canLog = usePermission('log_cases');
  const [runExport, isExporting] = useExport();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const actions = [
    {
      label: 'Export CSV',
      description: `Your whole log, ${isLogComplete ? formatCount(cases.length, 'case') : 'once it has downloaded'}`,
      icon: 'file-delimited-outline',
      onPress: () => runExport(shareOwnCases(cases)),
    },
    isFilterActive(filter) &&
      filteredCases.length > 0 && {
        label: 'Export results as CSV',
        description: `The current filter, ${formatCount(filteredCases.length, 'case')}`,
        icon: 'filter-outline',
        onPress: () => runExport(shareOwnCases(filteredCases)),
      },
    {
      label: 'Share PDF',
      description: 'A summary for a credentialing office',
      icon: 'file-chart-outline',
      onPress: () => setSheetName('summary'),
    },
    {
      label: 'Signed log',
      description: 'With your director’s signature and a link to verify it',
      icon: 'check-decagram-outline',
      onPress: () => openScreen('SignedLog'),
    },
    canLog && {
      label: 'Import a spreadsheet',
      description: 'Bring in cases from an Excel or CSV file',
      icon: 'tray-arrow-down',
      onPress: () => openScreen('ImportCases'),
    },
  ];
  return (
    <>
      <ExportButton label="Export and import" isExporting={isExporting} onPress={() => setSheetName('menu')} />
      {sheetName === 'summary' && <FilteredSummarySheet filter={filter} onDismiss={closeSheet} />}
      {sheetName === 'menu' && <MenuSheet title="Your log" actions={actions} onDismiss={closeSheet} />}
    </>
  );
}
