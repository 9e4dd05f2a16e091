import {useState} from 'react';
import {ChooseFileStep} from './ChooseFileStep';
import {ImportWizard} from './ImportWizard';

export function ImportCasesScreen() {
  // `{fileName, table}` can hold patient identifiers, so it stays out of the Redux store and of storage.
  const [source, setSource] = useState(null);
  return source ? <ImportWizard {...source} onClose={() => setSource(null)} /> : <ChooseFileStep onRead={setSource} />;
}
