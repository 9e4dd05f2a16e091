import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {buildAccount, buildCase, buildRecord} from '../../../testing/fixtures';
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
  services.files.sharePdf.mockRejectedValue(new Error('Conversion failed'));
  await chooseMenuAction('Share PDF');
  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t create the file. Try again.');
});

test('a log that has not finished downloading is not exported', async () => {
  const {services} = await renderCases({routes: {'GET /sync/pull': () => buildErrorResponse(503)}});
  await chooseMenuAction('Share PDF');
  expect(services.files.sharePdf).not.toHaveBeenCalled();
});

test('the PDF has no diagnosis and no patient code', async () => {
  const {services} = await renderCases();
  await chooseMenuAction('Share PDF');
  expect(services.files.sharePdf.mock.lastCall[0].html).not.toMatch(/Mac-off|Z-99/);
});

test('the PDF escapes markup in a profile name and a custom procedure', async () => {
  const name = '<img src=x onerror="alert(1)">';
  const {services} = await renderCases({
    account: buildAccount('fellow', {user: {displayName: name}}),
    records: {
      procedures: [buildRecord({id: 'custom', name, category: 'other', group: 'other', requirementKeys: []})],
      cases: [buildCase({procedureId: 'custom'})],
    },
  });
  await chooseMenuAction('Share PDF');
  const {html} = services.files.sharePdf.mock.lastCall[0];
  expect(html).toContain('&lt;img src=x onerror=&quot;alert(1)&quot;&gt;');
  expect(html).not.toContain('<img');
});
