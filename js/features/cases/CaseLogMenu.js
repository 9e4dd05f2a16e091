import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {MenuSheet} from '../../components/sheets/MenuSheet';
import {formatCount} from '../../domain/text/formatting';
import {usePermission} from '../../session/usePermission';
import {selectCases} from '../../sync/recordSelectors';
import {shareLogSummary, shareOwnCases} from '../exports/exportActions';
import {ExportButton} from '../exports/ExportButton';
import {useExport} from '../exports/useExport';

/** The export and import menu. `filteredCases` is null while no filter is active. */
export function CaseLogMenu({filteredCases}) {
  const openScreen = useOpenScreen();
  const cases = useSelector(selectCases);
  const canLog = usePermission('log_cases');
  const [runExport, isExporting] = useExport();
  const [isOpen, setIsOpen] = useState(false);
  const actions = [
    {
      label: 'Export CSV',
      description: `Your whole log, ${formatCount(cases.length, 'case')}`,
      icon: 'file-delimited-outline',
      onPress: () => runExport(shareOwnCases(cases)),
    },
    filteredCases?.length > 0 && {
      label: 'Export results as CSV',
      description: `The current filter, ${formatCount(filteredCases.length, 'case')}`,
      icon: 'filter-outline',
      onPress: () => runExport(shareOwnCases(filteredCases)),
    },
    {
      label: 'Share PDF',
      description: 'A summary for a credentialing office',
      icon: 'file-chart-outline',
      onPress: () => runExport(shareLogSummary()),
    },
    canLog && {
      label: 'Import a spreadsheet',
      description: 'Bring in cases from a CSV file',
      icon: 'tray-arrow-down',
      onPress: () => openScreen('ImportCases'),
    },
  ];
  return (
    <>
      <ExportButton label="Export and import" isExporting={isExporting} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title="Your log" actions={actions} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
