import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {buildCase} from '../../../testing/fixtures';
import {fillField, pressButton, renderApp} from '../../../testing/renderApp';

const CASES = [buildCase({patientCode: 'Z-99'}), buildCase(), buildCase()];

const renderCases = (options) => renderApp({path: 'cases', records: {cases: CASES}, ...options});
const listCsvLines = (services) => services.files.shareFile.mock.lastCall[0].content.split('\r\n');

async function chooseMenuAction(label) {
  await pressButton('Export and import');
  await pressButton(label);
}

test('acceptance check 12: Export CSV shares a header row and 3 rows', async () => {
  const {services} = await renderCases();
  await chooseMenuAction('Export CSV');
  expect(listCsvLines(services)).toHaveLength(4);
});

test('the results of a filter can be exported alone', async () => {
  const {services} = await renderCases();
  await fillField('Search cases', 'z-99');
  await chooseMenuAction('Export results as CSV');
  expect(listCsvLines(services)).toHaveLength(2);
});

test('a failed export shows an error toast', async () => {
  const {services} = await renderCases();
  services.files.shareFile.mockRejectedValue(new Error('Write failed'));
  await chooseMenuAction('Export CSV');
  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t create the file. Try again.');
});

test('a log that has not finished downloading is not exported', async () => {
  const {services} = await renderCases({routes: {'GET /sync/pull': () => buildErrorResponse(503)}});
  await chooseMenuAction('Export CSV');
  expect(services.files.shareFile).not.toHaveBeenCalled();
});
