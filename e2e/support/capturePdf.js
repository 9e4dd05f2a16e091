const path = require('node:path');
const {OUTPUT_DIRECTORY} = require('./captureScreen');

/** Saves the document that `page` has sent to the print dialog as screenshots/<name>.pdf. */
async function capturePdf(page, name) {
  const html = await page.locator('iframe').getAttribute('srcdoc');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  await documentPage.pdf({path: path.join(OUTPUT_DIRECTORY, `${name}.pdf`), preferCSSPageSize: true});
  await documentPage.close();
}

module.exports = {capturePdf};
