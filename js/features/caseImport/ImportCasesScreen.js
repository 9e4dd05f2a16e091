import {useState} from 'react';
import {ChooseFileStep} from './file/ChooseFileStep';
import {ImportWizard} from './ImportWizard';

export function ImportCasesScreen() {
  // The file's cells can hold patient identifiers, so they stay out of the Redux store and of storage.
  const [source, setSource] = useState(null);
  // A workbook with several sheets stays open, so that its next sheet can be imported.
  const [workbook, setWorkbook] = useState(null);
  if (source) {
    return <ImportWizard {...source} sourceType={workbook ? 'sheet' : 'file'} onClose={() => setSource(null)} />;
  }
  return <ChooseFileStep workbook={workbook} onChangeWorkbook={setWorkbook} onRead={setSource} />;
}
