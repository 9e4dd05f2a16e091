const fs = require('node:fs/promises');
const {test} = require('@playwright/test');
const moment = require('moment');
const Papa = require('papaparse');
const {buildWorkbook} = require('../../testing/spreadsheets/workbook');
const {pressButton} = require('./actions');

const DEMO_TIME_ZONE = 'America/Chicago';
const PROCEDURES = [
  {Procedure: 'PPV/SB', Dx: 'Mac-off RRD'},
  {Procedure: '67042', Dx: 'Macular hole'},
  {Procedure: 'SOR', Dx: 'Retained silicone oil'},
  {Procedure: 'Scleral buckle', Dx: 'Retinal dialysis'},
  {Procedure: 'LRP', Dx: 'Retinal tear'},
];
const ATTENDING_NAMES = ['Ada Okafor', 'Luis Muñoz', 'Claire O’Neil'];

/** Returns each date of a first-year demo fellow's training, from July 1 to today. */
function listFellowshipDates() {
  const today = moment.utc(new Date().toLocaleDateString('en-CA', {timeZone: DEMO_TIME_ZONE}));
  const start = today.clone().subtract(6, 'months').startOf('year').add(6, 'months');
  return Array.from({length: today.diff(start, 'days') + 1}, (_, index) =>
    start.clone().add(index, 'days').format('YYYY-MM-DD'),
  );
}

/** Returns a fellow's own spreadsheet with `rowCount` valid rows. Each of `firstRows` replaces cells by header. */
function buildSpreadsheet(rowCount, firstRows = []) {
  const dates = listFellowshipDates();
  const rows = Array.from({length: rowCount}, (_, index) => ({
    'Date of surgery': dates[index % dates.length],
    'Patient name': 'Jane Roe',
    ...PROCEDURES[index % PROCEDURES.length],
    Role: index % 4 === 1 ? 'Assist' : 'Surgeon',
    Hospital: 'Lakeside Main OR',
    Staff: ATTENDING_NAMES[index % ATTENDING_NAMES.length],
    'Case ID': `C${index + 1}`,
    ...firstRows[index],
  }));
  return Papa.unparse(rows);
}

/** Returns an .xlsx file with a sheet for each CSV text in `textsBySheetName`. */
const convertToWorkbook = (textsBySheetName) =>
  buildWorkbook(
    Object.fromEntries(Object.entries(textsBySheetName).map(([name, text]) => [name, Papa.parse(text).data])),
  );

/** Chooses a file on Import cases. `content` is a string or bytes. */
async function chooseFile(page, content, name = 'Fellowship log.csv') {
  // Playwright would decode a buffer in the page, in a long task that no user's file causes.
  const filePath = test.info().outputPath(name);
  await fs.writeFile(filePath, Buffer.from(content));
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a spreadsheet'),
  ]);
  await fileChooser.setFiles(filePath);
}

module.exports = {buildSpreadsheet, chooseFile, convertToWorkbook, listFellowshipDates};
