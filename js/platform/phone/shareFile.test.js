import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {files} from './files';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const CSV_FILE = {fileName: 'cases.csv', mimeType: 'text/csv', content: 'Date'};
const DOCUMENT = {baseName: 'summary', html: '<p>Summary</p>'};

test('a file is written to the cache directory and shared from there', async () => {
  await files.shareFile(CSV_FILE);
  expect(RNFS.writeFile).toHaveBeenLastCalledWith('/cache/exports/cases.csv', 'Date', 'utf8');
  expect(Share.open.mock.lastCall[0]).toMatchObject({url: 'file:///cache/exports/cases.csv', type: 'text/csv'});
});

test('cancelling the share sheet is not an error', async () => {
  // The library rejects a cancellation unless failOnCancel is false.
  Share.open.mockImplementationOnce(({failOnCancel}) =>
    failOnCancel === false ? {success: false} : Promise.reject(new Error('User did not share')),
  );
  await expect(files.shareFile(CSV_FILE)).resolves.toBeUndefined();
});

test('a failed write rejects', async () => {
  RNFS.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(files.shareFile(CSV_FILE)).rejects.toThrow('ENOSPC');
});

test('a PDF is US Letter with 0.6-inch margins', async () => {
  generatePDF.mockResolvedValueOnce({filePath: '/tmp/summary.pdf'});
  await files.sharePdf(DOCUMENT);
  expect(generatePDF.mock.lastCall[0]).toMatchObject({width: 612, height: 792, padding: 43});
});

test('a PDF can be shared after an earlier conversion failed', async () => {
  generatePDF.mockRejectedValueOnce(new Error('Timed out')).mockResolvedValueOnce({filePath: '/tmp/summary.pdf'});
  await expect(files.sharePdf(DOCUMENT)).rejects.toThrow('Timed out');
  await files.sharePdf(DOCUMENT);
  expect(RNFS.moveFile).toHaveBeenLastCalledWith('/tmp/summary.pdf', '/cache/exports/summary.pdf');
});

test('clearExports removes the export directory', async () => {
  RNFS.exists.mockResolvedValueOnce(true);
  await files.clearExports();
  expect(RNFS.unlink).toHaveBeenLastCalledWith('/cache/exports');
});
