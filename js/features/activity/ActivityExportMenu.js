import {useState} from 'react';
import {MenuSheet} from '../../components/sheets/MenuSheet';
import {shareOwnActivities} from '../exports/exportActions';
import {ExportButton} from '../exports/ExportButton';
import {useExport} from '../exports/useExport';
import {WorksheetSheet} from '../exports/WorksheetSheet';

export function ActivityExportMenu() {
  const [runExport, isExporting] = useExport();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const actions = [
    {
      label: 'Export CSV',
      description: 'All your activities, with their details',
      icon: 'file-delimited-outline',
      onPress: () => runExport(shareOwnActivities()),
    },
    {
      label: 'Year-end worksheet',
      description: 'Papers, conferences and procedure totals',
      icon: 'clipboard-text-outline',
      onPress: () => setSheetName('worksheet'),
    },
  ];
  return (
    <>
      <ExportButton label="Export activities" isExporting={isExporting} onPress={() => setSheetName('menu')} />
      {sheetName === 'menu' && <MenuSheet title="Your activities" actions={actions} onDismiss={closeSheet} />}
      {sheetName === 'worksheet' && <WorksheetSheet onDismiss={closeSheet} />}
    </>
  );
}
