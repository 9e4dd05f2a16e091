import {StyleSheet} from 'react-native';
import {Text} from '../../components/content/Text';
import {FieldError} from '../../components/forms/Field';
import {Row, Stack} from '../../components/layout/Layout';
import {formatDate, joinDetails} from '../../domain/text/formatting';
import {SPACING} from '../../theme/tokens';

const TABLE_COLUMNS = [
  {key: 'rowNumber', label: 'Row', flex: 1},
  {key: 'date', label: 'Date', flex: 2.2},
  {key: 'procedure', label: 'Procedure', flex: 3.2, weight: 'semibold'},
  {key: 'diagnosis', label: 'Diagnosis', flex: 3},
  {key: 'role', label: 'Role', flex: 1.6},
  {key: 'location', label: 'Location', flex: 3},
  {key: 'attending', label: 'Attending', flex: 2.6},
  {key: 'patientCode', label: 'Patient code', flex: 2},
];

/** Returns the text of each field as it would be saved, or as the file has it if it has no valid value. */
function describeRow({rowNumber, cells, values = {}, options = {}}) {
  return {
    rowNumber,
    date: values.surgeryDate ? formatDate(values.surgeryDate) : cells.date,
    procedure: options.procedureId?.label ?? (cells.procedure || cells.cpt),
    diagnosis: values.diagnosis ?? cells.diagnosis,
    role: options.role?.label ?? cells.role,
    location: options.locationId?.label ?? cells.location,
    attending: values.attendingName ?? cells.attending,
    patientCode: cells.patientCode,
  };
}

function RowErrors({errors}) {
  return Object.entries(errors).map(([field, message]) => <FieldError key={field} message={message} />);
}

export function PreviewListRow({row}) {
  const {rowNumber, date, procedure, diagnosis, role, location, attending, patientCode} = describeRow(row);
  const details = [joinDetails(date, diagnosis, role), joinDetails(location, attending, patientCode)].filter(Boolean);
  return (
    <Stack accessible gap="xs" style={styles.row}>
      <Row spread>
        <Text weight="semibold" numberOfLines={2} style={styles.title}>
          {procedure || 'No procedure'}
        </Text>
        <Text variant="small" color="textMuted">
          Row {rowNumber}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted" numberOfLines={5}>
        {details.join('\n')}
      </Text>
      <RowErrors errors={row.errors} />
    </Stack>
  );
}

export function PreviewTableHeader() {
  return (
    <Row style={styles.tableHeader}>
      {TABLE_COLUMNS.map(({key, label, flex}) => (
        <Text key={key} variant="caption" weight="semibold" color="textMuted" style={{flex}}>
          {label}
        </Text>
      ))}
    </Row>
  );
}

export function PreviewTableRow({row}) {
  const texts = describeRow(row);
  return (
    <Stack accessible gap="xs" style={styles.row}>
      <Row>
        {TABLE_COLUMNS.map(({key, flex, weight}) => (
          <Text key={key} weight={weight} numberOfLines={3} style={{flex}}>
            {texts[key]}
          </Text>
        ))}
      </Row>
      <RowErrors errors={row.errors} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  tableHeader: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg},
  title: {flexShrink: 1},
});
