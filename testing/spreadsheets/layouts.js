// One constructed log of 36 operations, in the layouts of the tools that fellows keep logs in.
import moment from 'moment';

// Columns: shorthand, diagnosis, operative title, ICD-10 wording, CPT numbers, and the steps of a log with one in each row.
const OPERATION_TABLE = `
PPV/EL/FAX/SF6 | Mac-off RRD | VITRECTOMY, ENDOLASER, GAS TAMPONADE | Retinal detachment with single break | 67108 | Vitrectomy, Endolaser, Gas
SB/PPV/EL/C3F8 | Mac-on RRD | VITRECTOMY, SCLERAL BUCKLE, GAS TAMPONADE | Retinal detachment with multiple breaks | 67108 | Vitrectomy, Scleral buckle, Gas
PPV/MP/ICG | ERM | VITRECTOMY W/ MEMBRANE PEEL | Puckering of macula | 67041 | Vitrectomy, ERM peel
SB/cryo | Phakic RRD | BUCKLE, SCLERAL | Retinal detachment with retinal dialysis | 67107 | Scleral buckle, Cryotherapy
Phaco-vit/ILM/SF6 | FTMH | PHACOEMULSIFICATION, VITRECTOMY, ILM PEEL | Macular cyst, hole, or pseudohole | 67042, 66984 | Vitrectomy, Phaco, ILM peel, Gas
PPV/MP/EL/SO | Diabetic TRD | VITRECTOMY, DELAMINATION, OIL TAMPONADE | Type 2 diabetes mellitus with proliferative diabetic retinopathy with traction retinal detachment | 67113 | Vitrectomy, Delamination, Silicone oil
PPV/EL/Avastin | PDR with VH | VITRECTOMY, PANRETINAL ENDOLASER | Vitreous hemorrhage | 67040 | Vitrectomy, PRP
PPV/Yamane | Aphakia | VITRECTOMY; INSERTION, IOL, SECONDARY | Aphakia | 67036, 66985 | Vitrectomy, Secondary IOL
SOR | Retained oil | REMOVAL, SILICONE OIL | Other disorders of vitreous body | 67121 | Oil removal`;
const OPERATION_KINDS = OPERATION_TABLE.trim()
  .split('\n')
  .map((line) => line.split(' | '));
const ATTENDINGS = [
  ['Ada', 'Okafor'],
  ['Luis', 'Muñoz'],
];

/** Each kind occurs three times as primary and once as assisting. */
const OPERATIONS = Array.from({length: 36}, (_, index) => {
  const [shorthand, diagnosis, title, icdText, codes, steps] = OPERATION_KINDS[index % OPERATION_KINDS.length];
  const dayIndex = Math.floor(index / 3);
  const [givenName, surname] = ATTENDINGS[dayIndex % 2];
  return {
    index,
    shorthand,
    diagnosis,
    title,
    icdText,
    codes: codes.split(', '),
    steps: steps.split(', '),
    givenName,
    surname,
    attending: `${givenName} ${surname}`,
    side: index % 2 === 0 ? 'Right' : 'Left',
    formatDate: (pattern = 'YYYY-MM-DD') => moment('2026-07-14').add(dayIndex, 'weeks').format(pattern),
    formatRole: (primary, assisting) => (index % 4 === 0 ? assisting : primary),
  };
});
const STEP_NAMES = [...new Set(OPERATIONS.flatMap(({steps}) => steps))];
const SITE = 'Location A';

const buildLayout = (headers, listRows) => [headers.split(' | '), ...OPERATIONS.flatMap(listRows)];

/** The rows of each layout, with its header. */
export const LAYOUTS = {
  personalLog: buildLayout('Date | Eye | Dx | Procedure | Role | Attending | Location', (operation) => [
    [
      operation.formatDate(),
      operation.side[0],
      operation.diagnosis,
      operation.shorthand,
      operation.formatRole('Primary', 'Assist'),
      operation.surname,
      SITE,
    ],
  ]),
  dateOncePerDay: buildLayout('Date | Site | Staff | Surgery | Indication | Role', (operation) => [
    [
      ...(operation.index % 3 === 0 ? [operation.formatDate('D-MMM'), SITE, operation.attending] : ['', '', '']),
      operation.shorthand,
      operation.diagnosis,
      operation.formatRole('1°', '2°'),
    ],
  ]),
  hospitalList: buildLayout(
    'Surgery Date | Log ID | Primary Surgeon | Age | Procedures | Pre-op Diagnosis | Location | Fellow Role | Case Status',
    (operation) =>
      ['Completed', 'Canceled'].map((status, offset) => [
        operation.formatDate('M/D/YYYY [07:30]'),
        String(90_000_000 + 2 * operation.index + offset),
        `${operation.surname}, ${operation.givenName} MD`.toUpperCase(),
        '67',
        `${operation.title} (${operation.side})`,
        `${operation.icdText}, ${operation.side.toLowerCase()} eye`,
        SITE.toUpperCase(),
        operation.formatRole('Primary', 'First Assist'),
        status,
      ]),
  ),
  rowPerCptNumber: buildLayout(
    'ProcedureDate | CaseID | ResidentRole | Institution | AttendingLName | AttendingFName | Code | CPTDesc',
    (operation) =>
      operation.codes.map((code) => [
        operation.formatDate('M/D/YYYY'),
        `C${operation.index}`,
        operation.formatRole('Surgeon', 'Assistant'),
        SITE,
        operation.surname,
        operation.givenName,
        code,
        'Paraphrased billing text',
      ]),
  ),
  rowPerStep: buildLayout(
    'Operation Date | Operation | Hospital | Patient Years | Supervision | Consultant | Notes | Operation Side',
    (operation) =>
      operation.steps.map((step) => [
        operation.formatDate('DD/MM/YYYY'),
        step,
        SITE,
        '67',
        operation.formatRole('Supervised-trainer scrubbed', 'Assisting'),
        `Prof ${operation.attending}`,
        'Jane Roe',
        operation.side,
      ]),
  ),
  columnPerStep: buildLayout(
    'Date | Side | Diagnosis | Supervision level | Hospital | Supervisor | Procedure 1 | Procedure 2 | Procedure 3 | Procedure 4',
    (operation) => [
      [
        operation.formatDate('DD MMM YYYY'),
        `${operation.side[0]}E`,
        operation.diagnosis,
        operation.formatRole('PS', 'A'),
        SITE,
        operation.attending,
        ...operation.steps,
      ],
    ],
  ),
  formResponses: buildLayout(
    'Timestamp | What was the date of surgery? | What procedure did you perform? | What was the diagnosis? | What was your role? | Where was it? | Who was the attending?',
    (operation) => [
      [
        '2027/01/02 5:41:07 PM GMT-5',
        operation.formatDate(),
        operation.steps.join(';'),
        operation.diagnosis,
        operation.formatRole('Primary surgeon', 'Assistant'),
        SITE,
        `Dr. ${operation.surname}`,
      ],
    ],
  ),
  checkboxColumns: buildLayout(
    `record_id | surgery_date | dx | role | site | attending | ${STEP_NAMES.map((name) => `Procedure (choice=${name})`).join(' | ')}`,
    (operation) => [
      [
        String(operation.index),
        operation.formatDate(),
        operation.diagnosis,
        operation.formatRole('Primary', 'Assisting'),
        SITE,
        operation.attending,
        ...STEP_NAMES.map((name) => (operation.steps.includes(name) ? 'Checked' : 'Unchecked')),
      ],
    ],
  ),
};
