import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Thumbnail} from '../../components/content/Thumbnail';
import {Button} from '../../components/controls/Button';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {RowGroup} from '../../components/layout/Card';
import {Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import {Banner} from '../../components/status/Banner';
import {readTable} from '../../domain/caseImport/table';
import {useServices} from '../../state/services';
import {selectIsLogComplete} from '../../sync/statusSelectors';
import {describeFileError} from './fileErrors';
import {ImportIntroduction} from './ImportIntroduction';
import {PastImports} from './PastImports';
import {UnfinishedImportBanner} from './UnfinishedImportBanner';

const FACTS = [
  {
    icon: 'table-column',
    title: 'Any columns, any order',
    subtitle: 'Your own sheet, an ACGME report or a Plana export',
  },
  {
    icon: 'shield-check-outline',
    title: 'The file stays on this device',
    subtitle: 'Only the columns you choose are saved',
  },
  {icon: 'undo-variant', title: 'You check it first', subtitle: 'Preview every row, and undo at any time'},
];

/** Resolves to `{fileName, table}`, or to null if the user cancels. */
async function pickTable(files) {
  const file = await files.pickFile();
  try {
    return file && {fileName: file.name, table: await readTable(file)};
  } finally {
    await file?.removeCopy();
  }
}

export function ChooseFileStep({onRead}) {
  const {files} = useServices();
  // Rows that are already in the log can be recognized only against the whole log.
  const isLogComplete = useSelector(selectIsLogComplete);
  const [errorMessage, setErrorMessage] = useState(null);
  const [chooseFile, isReading] = useAsyncAction(async () => {
    setErrorMessage(null);
    try {
      onRead(await pickTable(files));
    } catch (error) {
      setErrorMessage(describeFileError(error));
    }
  });

  const footer = (
    <Stack fill>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {!isLogComplete && (
        <Banner tone="warning" message="You can import once your log has downloaded to this device." />
      )}
      <Button
        label="Choose a CSV file"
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
    </Screen>
  );
}
