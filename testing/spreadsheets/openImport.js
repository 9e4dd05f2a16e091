import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp, runAndFlush} from '../renderApp';
import {buildPickedFile} from '.';

const PROGRESS_LABEL = /^(Reading rows|Checking rows|Saving cases)$/;

/** Presses a button of the import, and waits until its progress bar is gone. */
export async function pressAndWait(name) {
  // pressButton would await the handler, which cannot finish until waitFor advances the timers.
  await runAndFlush(() => {
    fireEvent.press(screen.getByRole('button', {name}));
  });
  await waitFor(() => expect(screen.queryAllByRole('progressbar', {name: PROGRESS_LABEL}).length).toBe(0));
  await runAndFlush();
}

export async function chooseFile(services, text, fileFields) {
  const file = buildPickedFile(text, fileFields);
  services.files.pickFile.mockResolvedValue(file);
  await pressAndWait('Choose a spreadsheet');
  return file;
}

export async function continueToReview() {
  await pressAndWait('Next: Match values');
  await pressAndWait('Next: Review');
}

/** Renders Import cases and chooses a file. `listUploaded(collection)` returns the server's undeleted records. */
export async function openImport(text, {fileFields, ...options} = {}) {
  const app = await renderApp({path: 'import', ...options});
  const file = await chooseFile(app.services, text, fileFields);
  const listUploaded = (collection) => app.syncStore.listRecords(collection).filter((record) => !record.deletedAt);
  return {...app, file, listUploaded};
}
