// The libraries' JavaScript runs unchanged. Only their native modules are stand-ins.
import {NativeModules, Platform} from 'react-native';
import {buildWorkbook} from '../../../testing/spreadsheets/workbook';

const COPY_DIRECTORY = '/app data/cache/5f2c';
const PICKED_URI = 'file:///inbox/My%20log.csv';

const nativePicker = {pick: jest.fn(), keepLocalCopy: jest.fn()};
const nativeFileSystem = {
  exists: jest.fn(),
  stat: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
Object.assign(NativeModules, {RNDocumentPicker: nativePicker, RNFSManager: nativeFileSystem});
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-share', () => ({}));
// The libraries read their native modules when they load.
const {files} = jest.requireActual('./files');

const setFileContent = (text, encoding) =>
  nativeFileSystem.readFile.mockResolvedValue(Buffer.from(text, encoding).toString('base64'));

beforeEach(() => {
  jest.clearAllMocks();
  nativePicker.pick.mockResolvedValue([{uri: PICKED_URI, name: 'My log.csv', size: null, type: 'text/csv'}]);
  nativePicker.keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: encodeURI(`file://${COPY_DIRECTORY}/import`)},
  ]);
  nativeFileSystem.exists.mockResolvedValue(true);
  nativeFileSystem.stat.mockResolvedValue({size: 6});
  nativeFileSystem.unlink.mockResolvedValue();
});

test('returns the name of the document and the size of its copy', async () => {
  expect(await files.pickFile()).toMatchObject({name: 'My log.csv', byteCount: 6});
});

test('reads the copy as UTF-8', async () => {
  setFileContent('Muñoz', 'utf8');
  const file = await files.pickFile();
  expect(await file.readText()).toBe('Muñoz');
  expect(nativeFileSystem.readFile).toHaveBeenCalledWith('/app data/cache/5f2c/import');
});

test('reads the copy as a workbook', async () => {
  setFileContent(buildWorkbook({Log: [['Muñoz']]}));
  const file = await files.pickFile();
  expect(await file.readWorkbook()).toEqual([{name: 'Log', rows: [['Muñoz']]}]);
});

test('readText rejects text in another encoding', async () => {
  setFileContent('Muñoz', 'latin1');
  const file = await files.pickFile();
  await expect(file.readText()).rejects.toThrow('Invalid continuation byte');
});

test('removeCopy removes the directory of the copy', async () => {
  const file = await files.pickFile();
  await file.removeCopy();
  expect(nativeFileSystem.unlink.mock.calls).toEqual([[COPY_DIRECTORY]]);
});

test('resolves to null when the user cancels', async () => {
  nativePicker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await files.pickFile()).toBeNull();
});

test('rejects when the picker fails', async () => {
  nativePicker.pick.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
  await expect(files.pickFile()).rejects.toEqual({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
});

test('a failed copy removes the temporary file of iOS, and never the original on Android', async () => {
  nativePicker.keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space left'}]);
  await expect(files.pickFile()).rejects.toThrow('keepLocalCopy failed: No space left');
  expect(nativeFileSystem.unlink.mock.calls).toEqual(Platform.select({ios: [['/inbox/My log.csv']], android: []}));
});

test('removes the copy when its size cannot be read', async () => {
  nativeFileSystem.stat.mockRejectedValue(new Error('EIO'));
  await expect(files.pickFile()).rejects.toThrow('EIO');
  expect(nativeFileSystem.unlink.mock.calls).toEqual([[COPY_DIRECTORY]]);
});
