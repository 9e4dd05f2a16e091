import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {Button} from '../../../components/controls/Button';
import {useExclusiveAction} from '../../../components/hooks/useExclusiveAction';
import {RowGroup} from '../../../components/layout/Card';
import {Stack} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {Section} from '../../../components/layout/Section';
import {ListRow} from '../../../components/lists/ListRow';
import {MenuSheet} from '../../../components/sheets/MenuSheet';
import {Banner} from '../../../components/status/Banner';
import {readSheets} from '../../../domain/caseImport/files/readSheets';
import {buildTable} from '../../../domain/caseImport/files/table';
import {formatCount} from '../../../domain/text/formatting';
import {useServices} from '../../../state/services';
import {selectIsLogComplete} from '../../../sync/statusSelectors';
import {UnfinishedImportBanner} from '../UnfinishedImportBanner';
import {describeFileError} from './fileErrors';
import {ImportIntroduction} from './ImportIntroduction';
import {PastImports} from './PastImports';

const FACTS = [
  {
    icon: 'table-column',
    title: 'Any columns, any order',
    subtitle: 'Your own sheet, a hospital list, or an export from ACGME, eLogbook or Plana',
  },
  {
    icon: 'shield-check-outline',
    title: 'The file stays on this device',
    subtitle: 'Only the columns you choose are saved',
  },
  {icon: 'undo-variant', title: 'You check it first', subtitle: 'Preview every row, and undo at any time'},
];

/** Resolves to `{name, sheets}`, or to null if the user cancels. */
async function pickSpreadsheet(files) {
  const file = await files.pickFile();
  try {
    return file && {name: file.name, sheets: await readSheets(file)};
  } finally {
    await file?.removeCopy();
  }
}

/** `workbook` is a chosen file with several sheets. `onRead` receives `{fileName, table}`. */
export function ChooseFileStep({workbook, onChangeWorkbook, onRead}) {
  const {files} = useServices();
  // Rows that are already in the log can be recognized only against the whole log.
  const isLogComplete = useSelector(selectIsLogComplete);
  const [errorMessage, setErrorMessage] = useState(null);
  const [isSheetListOpen, setIsSheetListOpen] = useState(true);
  const showError = (error) => setErrorMessage(describeFileError(error));
  const [openSheet] = useExclusiveAction((fileName, {rows}) => onRead({fileName, table: buildTable(rows)}), showError);
  const [chooseFile, isReading] = useExclusiveAction(async () => {
    setErrorMessage(null);
    const file = await pickSpreadsheet(files);
    onChangeWorkbook(file?.sheets.length > 1 ? file : null);
    setIsSheetListOpen(true);
    if (file?.sheets.length === 1) {
      await openSheet(file.name, file.sheets[0]);
    }
  }, showError);
  const sheetActions = workbook?.sheets.map((sheet) => ({
    label: sheet.name,
    description: formatCount(sheet.rowCount, 'row'),
    icon: 'table',
    onPress: () => openSheet(`“${sheet.name}”`, sheet),
  }));

  const footer = (
    <Stack fill>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {!isLogComplete && (
        <Banner tone="warning" message="You can import once your log has downloaded to this device." />
      )}
      <Button
        label="Choose a spreadsheet"
        icon="file-upload-outline"
        isDisabled={!isLogComplete}
        isLoading={isReading}
        onPress={chooseFile}
      />
    </Stack>
  );
  return (
    <Screen title="Import cases" footer={footer}>
      <UnfinishedImportBanner />
      <ImportIntroduction />
      <PastImports />
      <Section title="How it works">
        <RowGroup>
          {FACTS.map(({icon, title, subtitle}) => (
            <ListRow key={title} leading={<Thumbnail icon={icon} />} title={title} subtitle={subtitle} />
          ))}
        </RowGroup>
      </Section>
      {workbook && isSheetListOpen && (
        <MenuSheet title="Which sheet?" actions={sheetActions} onDismiss={() => setIsSheetListOpen(false)} />
      )}
    </Screen>
  );
}
