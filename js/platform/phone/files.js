/* global atob */
import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Mutex} from 'async-mutex';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';

// Android shares files only from the cache and Download directories.
const EXPORT_DIRECTORY = `${RNFS.CachesDirectoryPath}/exports`;
// US Letter in points. iOS ignores a document's @page margin and uses `padding`; Android does the opposite.
const PAGE_OPTIONS = {width: 612, height: 792, padding: 43};

// The library converts one document at a time.
const pdfMutex = new Mutex();

async function createExportPath(fileName) {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await RNFS.mkdir(EXPORT_DIRECTORY);
  await removePath(path);
  return path;
}

async function removePath(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

async function openShareSheet(path, mimeType) {
  await Share.open({url: `file://${path}`, type: mimeType, failOnCancel: false});
}

/** The picker returns percent-encoded URIs, and react-native-fs does not decode them. */
const convertUriToPath = (uri) => decodeURIComponent(uri.replace('file://', ''));

async function pickDocument() {
  try {
    // There is no type filter, because Android providers report many MIME types for a CSV file.
    const [pickedDocument] = await pick({mode: 'import'});
    return pickedDocument;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Returns the path of a copy of `uri`, which is alone in a new cache directory. */
async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({files: [{uri, fileName: 'import'}], destination: 'cachesDirectory'});
  if (copy.status === 'success') {
    return convertUriToPath(copy.localUri);
  }
  // On iOS, `uri` is a temporary copy that keepLocalCopy failed to move. On Android, it is the user's original.
  if (Platform.OS === 'ios') {
    await removePath(convertUriToPath(uri));
  }
  throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
}

async function readWorkbook(path) {
  const bytes = Uint8Array.from(atob(await RNFS.readFile(path, 'base64')), (character) => character.charCodeAt(0));
  // Required here, so that the workbook libraries are not evaluated at startup.
  const {parseWorkbook} = require('../../domain/caseImport/files/workbook');
  return parseWorkbook(bytes);
}

/** The receiving app may read a file after the share sheet closes, so exports stay until clearExports runs. */
export const files = {
  async shareFile({fileName, mimeType, content, encoding = 'utf8'}) {
    const path = await createExportPath(fileName);
    await RNFS.writeFile(path, content, encoding);
    await openShareSheet(path, mimeType);
  },

  async sharePdf({baseName, html}) {
    const {filePath} = await pdfMutex.runExclusive(() =>
      generatePDF({html, fileName: baseName, ...PAGE_OPTIONS, bgColor: '#FFFFFF', shouldPrintBackgrounds: true}),
    );
    const path = await createExportPath(`${baseName}.pdf`);
    await RNFS.moveFile(filePath, path);
    await openShareSheet(path, 'application/pdf');
  },

  clearExports: () => removePath(EXPORT_DIRECTORY),

  async pickFile() {
    const pickedDocument = await pickDocument();
    if (!pickedDocument) {
      return null;
    }
    const path = await copyToCache(pickedDocument.uri);
    const removeCopy = () => removePath(path.slice(0, path.lastIndexOf('/')));
    try {
      // An Android provider can omit the name and the size of a document.
      const {size} = await RNFS.stat(path);
      return {
        name: pickedDocument.name ?? 'Spreadsheet',
        byteCount: size,
        readText: () => RNFS.readFile(path, 'utf8'),
        readWorkbook: () => readWorkbook(path),
        removeCopy,
      };
    } catch (error) {
      await removeCopy();
      throw error;
    }
  },
};
