/**
 * The columns that an import reads. A header of the file is mapped by the first of these that it matches:
 *
 * 1. `headers`: comma-separated names, most specific first.
 * 2. `keyword`: a pattern for a longer header, such as a form's question.
 * 3. `vagueHeaders`: names that can also mean something else.
 *
 * With `isList`, the column takes any number of the file's columns.
 */
export const COLUMNS = {
  date: {
    label: 'Date',
    headers: `Procedure date, Surgery date, Operation date, Date of surgery, Date of procedure, Date of operation, Case date,
      Op date, OR date, Surg date, Sx date, Proc date, Date performed, Date of service, Service date, DOS, Date`,
    keyword: /\bdate\b|^when\b/,
    vagueHeaders:
      'Day, Week, Week of, Month, Timestamp, Start time, In room, Submitted at, Submission date, Recorded date, Created',
  },
  role: {
    label: 'Role',
    headers: `Role, My role, Fellow role, Resident role, Surgeon role, Primary/Assist, Supervision, Supervision level,
      Level of supervision, Involvement, Participation, P/A, Surgeon/Assistant`,
    keyword: /\b(role|supervision|involvement)\b|\b(primary|surgeon)\b.*\b(assist|secondary)|\byou\b.*\bprimary\b/,
    vagueHeaders: 'Primary, 1°/2°, Position, Level, Capacity',
  },
  diagnosis: {
    label: 'Diagnosis',
    headers: 'Diagnosis, Diagnoses, Dx, Post-op diagnosis, Pre-op diagnosis, Indication, Indications',
    keyword: /\b(diagnos[ie]s|diag|dx|indication)\b/,
    vagueHeaders: 'ICD-10, ICD-10 code, ICD, ICD code, Pathology, Condition',
  },
  location: {
    label: 'Location',
    headers: 'Location, Site, Hospital, Facility, Institution',
    keyword: /\b(location|hospital|facility|institution)\b|^where\b/,
    vagueHeaders: 'Loc, Hosp, Center, Centre, Campus, Clinic, Place, OR, Theatre',
  },
  attendingFirstName: {label: 'Attending first name', headers: 'Attending FName, Attending first name'},
  attending: {
    label: 'Attending',
    headers: `Attending LName, Attending last name, Attending, Attending name, Attending surgeon, Consultant,
      Responsible consultant, Supervisor, Trainer, Faculty, Staff, Responsible provider`,
    keyword: /\b(attending|consultant|supervisor|supervising|supervised by|faculty|preceptor|staff surgeon)\b/,
    vagueHeaders:
      'Primary surgeon, Lead surgeon, Surgeon, Surgeons, Surgeon name, Provider, Billing provider, Physician, Attg, Att, Mentor, With',
  },
  eye: {
    label: 'Eye',
    headers: 'Eye, Side, Laterality, Operation side, Operative eye, OD/OS, R/L, L/R, Lat',
    keyword: /\b(which eye|which side|laterality|eye operated|operated eye)\b/,
  },
  complications: {
    label: 'Complications',
    headers: 'Complications, Complication, Complication notes',
    keyword: /\bcomplications?\b/,
  },
  count: {
    label: 'Count',
    headers: 'Count, Quantity, Qty, Case count, Procedure count, Number performed',
    keyword: /^(how many|(number|no) of (cases|procedures|injections|lasers))\b/,
  },
  cpt: {
    label: 'CPT',
    headers: 'CPT, CPT code, CPT codes, CPT number, Procedure code, Primary CPT, CPT 1, CPT code 1, Code',
    keyword: /\bcpts?\b(?! (desc|name))/,
    vagueHeaders: 'Codes, Billing code, Billing codes',
  },
  procedure: {
    label: 'Procedure',
    headers: `Procedure, Procedures, Procedure name, Procedure performed, Procedures performed, Primary procedure,
      Procedure 1, Operation, Surgery, CPT desc, CPT description, Code description, CPT name`,
    keyword: /\b(procedures?|operations?|surgery)\b/,
    vagueHeaders:
      'Activity, Activity type, Proc, Op, Sx, Case type, Description, Type, Treatment, Case, Drug, Medication',
  },
  // "MRN", "Patient" and "Patient ID" are omitted because they identify the patient.
  patientCode: {label: 'Patient code', headers: 'Patient code, Case ID, Case code'},
  // It only joins the rows of one operation, and is not stored.
  caseId: {
    label: 'Case ID',
    headers:
      'Case ID, Case number, Case no, Log ID, Log number, Episode ID, Episode number, Encounter ID, Operation ID, Acct #',
  },
  status: {label: 'Case status', headers: 'Case status, Status, Validation status'},
  // Notes often hold names, so only the header of Plana's export is mapped without the user's choice.
  note: {label: 'Private note', headers: ''},
  title: {label: 'Activity title', headers: 'Title, Topic'},
  venue: {label: 'Activity venue', headers: 'Venue, Journal, Meeting'},
  category: {label: 'Category', headers: 'Category'},
  group: {label: 'Custom procedure group', headers: ''},
  requirements: {label: 'Custom procedure counts toward', headers: ''},
  steps: {label: 'Steps', headers: '', isList: true},
  otherDiagnoses: {label: 'More diagnoses', headers: '', isList: true},
  tallies: {label: 'Activity counts', headers: '', isList: true},
};

/** Only Plana's export maps these by their labels. */
export const EXPORT_ONLY_COLUMNS = ['note', 'group', 'requirements'];
