import {removeTags} from '../../../testing/reportFixtures';
import {renderBlocks, renderDocument, renderNote, renderRoleTable, renderSection} from './reportParts';

const buildRows = (rowCount) => Array.from({length: rowCount}, () => ({name: 'PPV', primary: 1, assisting: 0}));
const renderTableSections = (rowCount) => renderSection('Procedures', renderRoleTable('Name', buildRows(rowCount)));
const listTexts = (sections) => sections.map(({text}) => removeTags(text).trim());
const buildDocument = (title) => renderDocument({kind: 'Review', title, period: '26', details: [], sections: []});

test('a table that is too long for one section is divided evenly', () => {
  expect(renderTableSections(23).map(({text}) => text.match(/PPV/g).length)).toEqual([12, 11]);
});

test('a continued table repeats its title and column labels', () => {
  expect(listTexts(renderTableSections(23))[1]).toMatch(/^Procedures, continued Name Primary Assisting Total PPV/);
});

test('only the last part of a table has the total row', () => {
  expect(listTexts(renderTableSections(23)).map((text) => text.endsWith('Total 23 0 23'))).toEqual([false, true]);
});

test('a long list of blocks continues in further sections', () => {
  const sections = renderSection('Comments', renderBlocks(Array.from('abcdef', renderNote), 9));
  expect(listTexts(sections)).toEqual(['Comments a b c', 'Comments, continued d e f']);
});

test('the caption of every heading is the subject and the period, as CSS escapes', () => {
  expect(buildDocument('Al')).toContain("content: '\\41\\6c\\20\\b7\\20\\32\\36'");
});

test('a subject cannot end the style element', () => {
  expect(buildDocument("'}</style><script>")).not.toContain('<script');
});
