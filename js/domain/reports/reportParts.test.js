import {removeTags} from '../../../testing/reportFixtures';
import {renderPages} from './pages';
import {renderDocument, renderNote, renderRoleTable, renderSection} from './reportParts';

const renderTableSections = (rowCount, name = 'PPV') =>
  renderSection('Procedures', renderRoleTable('Name', Array(rowCount).fill({name, primary: 1, assisting: 0})));
const countRows = (sections) => sections.map(({text}) => text.match(/PPV/g).length);
const listTexts = (sections) => sections.map(({text}) => removeTags(text).trim());
const buildDocument = (title) => renderDocument({kind: 'Review', title, period: '26', details: [], sections: []});

test('a table that fits on a page is one section', () => {
  expect(countRows(renderTableSections(30))).toEqual([30]);
});

test('a longer table fills a page before it continues', () => {
  expect(countRows(renderTableSections(35))).toEqual([30, 5]);
});

test('a page holds fewer rows if their names wrap', () => {
  expect(countRows(renderTableSections(30, 'PPV'.padEnd(80, '.')))).toEqual([17, 13]);
});

test('only the continued part of a table starts a new page', () => {
  expect(renderTableSections(35).map(({text}) => text.includes('class="new-page"'))).toEqual([false, true]);
});

test('a continued table repeats its title and column labels', () => {
  expect(listTexts(renderTableSections(35))[1]).toMatch(/^Procedures, continued Name Primary Assisting Total PPV/);
});

test('only the last part of a table has the total row', () => {
  expect(listTexts(renderTableSections(35)).map((text) => text.endsWith('Total 35 0 35'))).toEqual([false, true]);
});

test('a long list continues in further sections', () => {
  const content = renderPages([...'abcdef'], {getHeight: () => 100, renderPage: (texts) => texts.map(renderNote)});
  expect(listTexts(renderSection('Comments', content))).toEqual(['Comments a b c d e', 'Comments, continued f']);
});

test('the caption of every heading is the subject and the period, as CSS escapes', () => {
  expect(buildDocument('Al')).toContain("content: '\\41\\6c\\20\\b7\\20\\32\\36'");
});

test('a subject cannot end the style element', () => {
  expect(buildDocument("'}</style><script>")).not.toContain('<script');
});
