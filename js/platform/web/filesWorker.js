// Parses one workbook off the main thread. It is a separate chunk, which is downloaded when a workbook is chosen.
import {parseWorkbook} from '../../domain/caseImport/files/workbook';

self.addEventListener('message', async ({data: buffer}) => {
  try {
    self.postMessage({sheets: await parseWorkbook(new Uint8Array(buffer))});
  } catch ({code}) {
    self.postMessage({errorCode: code});
  }
});
