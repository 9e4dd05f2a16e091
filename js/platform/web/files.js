import {ImportFileError} from '../../domain/caseImport/files/ImportFileError';

const PRINT_FRAME_ID = 'print-frame';

function removePrintFrame() {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

const decodeBase64 = (text) => Uint8Array.from(atob(text), (character) => character.charCodeAt(0));

/** Resolves to the chosen File, or to null if the user cancels. */
async function openFileDialog() {
  const input = Object.assign(document.createElement('input'), {type: 'file', hidden: true});
  // Safari can drop the events of an input that is not in the document.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return input.files[0] ?? null;
}

async function readWorkbook(file) {
  const buffer = await file.arrayBuffer();
  const worker = new Worker(/* webpackChunkName: "workbook" */ new URL('./filesWorker.js', import.meta.url));
  const {sheets, errorCode} = await new Promise((resolve) => {
    worker.addEventListener('message', ({data}) => resolve(data));
    worker.addEventListener('error', () => resolve({errorCode: 'reader_unavailable'}));
    worker.postMessage(buffer, [buffer]);
  });
  worker.terminate();
  if (errorCode) {
    throw new ImportFileError(errorCode);
  }
  return sheets;
}

export const files = {
  async shareFile({fileName, mimeType, content, encoding = 'utf8'}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([encoding === 'base64' ? decodeBase64(content) : content], {type: mimeType}),
    );
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  /** Opens the browser's print dialog, which offers "Save as PDF". */
  async sharePdf({html}) {
    removePrintFrame();
    const frame = Object.assign(document.createElement('iframe'), {
      id: PRINT_FRAME_ID,
      sandbox: 'allow-same-origin allow-modals',
      srcdoc: html,
      inert: true,
    });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow.print();
  },

  clearExports: async () => removePrintFrame(),

  async pickFile() {
    const file = await openFileDialog();
    return (
      file && {
        name: file.name,
        byteCount: file.size,
        readText: async () => new TextDecoder('utf-8', {fatal: true}).decode(await file.arrayBuffer()),
        readWorkbook: () => readWorkbook(file),
        // A browser reads the original file.
        removeCopy: async () => {},
      }
    );
  },
};
