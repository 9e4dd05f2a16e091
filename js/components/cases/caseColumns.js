// The table columns that a fellow's own cases and the staff's case lists share.
import {parseDate} from '../../domain/calendar/dates';
import {describeOperation} from '../../domain/operations/steps';
import {formatDate} from '../../domain/text/formatting';
import {Text} from '../content/Text';
import {TitleCell} from '../tables/TitleCell';
import {GroupThumbnail} from './GroupThumbnail';
import {RoleBadge} from './RoleBadge';

export const DATE_COLUMN = {
  title: 'Date',
  width: 104,
  renderCell: ({surgeryDate}) => (
    <TitleCell title={formatDate(surgeryDate)} subtitle={parseDate(surgeryDate).format('dddd')} weight="regular" />
  ),
};

export function ProcedureCell({record, procedure, hasThumbnail}) {
  return (
    <TitleCell
      leading={hasThumbnail && <GroupThumbnail group={procedure.group} />}
      title={describeOperation(procedure, record.stepKeys)}
      subtitle={record.diagnosis}
    />
  );
}

export const ROLE_COLUMN = {title: 'Role', width: 82, renderCell: ({role}) => <RoleBadge role={role} />};

export const PATIENT_CODE_COLUMN = {
  title: 'Patient code',
  width: 112,
  renderCell: ({patientCode}) => (
    <Text color="textMuted" numberOfLines={1}>
      {patientCode}
    </Text>
  ),
};

/** Returns the columns for CaseView records. `personField` holds the name of the person whom `personLabel` describes. */
export function buildStaffCaseColumns(personLabel, personField) {
  return [
    DATE_COLUMN,
    {
      title: 'Procedure and diagnosis',
      flex: 4,
      renderCell: (record) => <ProcedureCell hasThumbnail record={record} procedure={record.procedure} />,
    },
    ROLE_COLUMN,
    {
      title: `${personLabel} and location`,
      flex: 3,
      renderCell: (record) => <TitleCell title={record[personField]} subtitle={record.locationName} weight="regular" />,
    },
    PATIENT_CODE_COLUMN,
  ];
}
