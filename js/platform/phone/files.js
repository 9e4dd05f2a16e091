import {Mutex} from 'async-mutex';
import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';

// Android shares files only from the cache and Download directories.
const EXPORT_DIRECTORY = `${RNFS.CachesDirectoryPath}/exports`;
const US_LETTER_POINTS = {width: 612, height: 792};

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

/** The receiving app may read a file after the share sheet closes, so exports stay until clearExports runs. */
export const files = {
  async shareFile({fileName, mimeType, content, encoding = 'utf8'}) {
    const path = await createExportPath(fileName);
    await RNFS.writeFile(path, content, encoding);
    await openShareSheet(path, mimeType);
  },

  async sharePdf({baseName, html}) {
    const {filePath} = await pdfMutex.runExclusive(() =>
      generatePDF({html, fileName: baseName, ...US_LETTER_POINTS, bgColor: '#FFFFFF', shouldPrintBackgrounds: true}),
    );
    const path = await createExportPath(`${baseName}.pdf`);
    await RNFS.moveFile(filePath, path);
    await openShareSheet(path, 'application/pdf');
  },

  clearExports: () => removePath(EXPORT_DIRECTORY),
};
