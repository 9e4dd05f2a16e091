import {parsePeople} from './pastedPeople';

const TODAY = '2027-01-14';
const ADA = ['Ada Okafor', 'ada@example.org'];
const LUIS = ['Luis Muñoz', 'luis@example.org'];

const listContacts = (text) => parsePeople(text, TODAY).map(({name, emails}) => [name, ...emails]);
const parseFirst = (text) => parsePeople(text, TODAY)[0];

test.each([
  ['spreadsheet rows', 'Ada Okafor\tada@example.org\tAttending\r\nLuis Muñoz\tLuis@Example.org\tFellow\r\n'],
  ['the address first', 'ada@example.org\tAttending\tDr. Ada Okafor, MD\nluis@example.org\t555-0100\tLuis Muñoz'],
  ['two name columns', 'Ada\tOkafor\tada@example.org\tRetina\nLuis\tMuñoz\tluis@example.org\tUveitis'],
  ['a header', 'Last name\tFirst name\tWork email\nOkafor\tAda\tada@example.org\nMuñoz\tLuis\tluis@example.org'],
  [
    'a header with a leading column',
    'Service,Name,E-mail\nRetina,Ada Okafor,ada@example.org\nUveitis,Luis Muñoz,luis@example.org',
  ],
  ['CSV with quotes', '"Okafor, Ada",ada@example.org\n"Muñoz, Luis",luis@example.org'],
  ['CSV with semicolons', 'Okafor, Ada;ada@example.org\nLuis Muñoz;luis@example.org'],
  ['a Gmail address line', 'Ada Okafor <ada@example.org>, "Muñoz, Luis" <luis@example.org>,'],
  ['an Outlook address line', 'To: Okafor, Ada <ada@example.org>; Muñoz, Luis (Retina) <luis@example.org>'],
  ['names in parentheses', 'ada@example.org (Ada Okafor), luis@example.org (Luis Muñoz)'],
  ['a numbered list', '1. Ada Okafor ada@example.org\n\n2. Luis Muñoz <mailto:luis@example.org>'],
  ['dashes and colons', '- Ada Okafor - ada@example.org\n- Luis Muñoz: luis@example.org'],
])('a roster with %s gives each name and address', (_description, text) => {
  expect(listContacts(text)).toEqual([ADA, LUIS]);
});

test('bare addresses have no name', () => {
  expect(listContacts("ada@example.org, 'luis@example.org' <luis@example.org>")).toEqual([
    ['', 'ada@example.org'],
    ['', 'luis@example.org'],
  ]);
});

test('an apostrophe stays in a name and an address', () => {
  expect(listContacts("Pat O'Neil <pat.o'neil@example.org>")).toEqual([["Pat O'Neil", "pat.o'neil@example.org"]]);
});

test('a recipient without an address is kept with its line number', () => {
  expect(parseFirst('\nLuis Muñoz; Ada Okafor <ada@example.org>')).toMatchObject({
    lineNumber: 2,
    text: 'Luis Muñoz',
    emails: [],
  });
});

test.each([
  ['Attending', 'attending'],
  ['Associate Professor', 'attending'],
  ['Retina fellow (2nd year)', 'fellow'],
  ['Fellowship coordinator', 'coordinator'],
  ['Program Director', 'director'],
  ['Medical director', null],
  ['Retina director', null],
  ['', null],
])('the cell "%s" gives the role %s', (cell, expected) => {
  expect(parseFirst(`Ada Okafor\tada@example.org\t${cell}`).role).toBe(expected);
});

test('a role can follow a recipient', () => {
  expect(parseFirst('Ada Okafor <ada@example.org> Attending').role).toBe('attending');
});

test('the surname Fellow is not a role', () => {
  expect(parseFirst('Jane Fellow, jane@example.org')).toMatchObject({name: 'Jane Fellow', role: null});
});

test.each([
  ['Fellow', '2026-07-01', '2028-06-30'],
  ['Second-year fellow', '2025-07-01', '2027-06-30'],
  ['Fellow\t2027–2028', '2027-07-01', '2028-06-30'],
  ['Fellow\t8/1/2026\t2028-07-31', '2026-08-01', '2028-07-31'],
  ['Fellow\t1/8/2026\t31/7/2028', '2026-01-08', null],
])('the cells "%s" give the dates %s to %s', (cells, fellowshipStart, fellowshipEnd) => {
  expect(parseFirst(`Maya Raman\tmaya@example.org\t${cells}`)).toMatchObject({fellowshipStart, fellowshipEnd});
});

test('a Year column gives the class', () => {
  expect(parseFirst('Email\tYear\nmaya@example.org\t2').fellowshipStart).toBe('2025-07-01');
});
