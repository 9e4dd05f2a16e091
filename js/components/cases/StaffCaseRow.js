import {StyleSheet} from 'react-native';
import {Text} from '../content/Text';
import {Row} from '../layout/Layout';
import {CaseRow} from './CaseRow';
import {RoleBadge} from './RoleBadge';

/** A case in the table layout, with a column for `personName` and for each field. `children` are further cells. */
export function StaffCaseRow({record, personName, children, ...props}) {
  const cells = (
    <Row gap="md" style={styles.cells}>
      <Text style={styles.text}>{personName}</Text>
      <Text color="textMuted" style={styles.text}>
        {record.locationName}
      </Text>
      <Text color="textMuted" style={styles.code}>
        {record.patientCode}
      </Text>
      <Row style={styles.role}>
        <RoleBadge role={record.role} />
      </Row>
      {children}
    </Row>
  );
  return <CaseRow record={record} subtitle={record.diagnosis} trailing={cells} {...props} />;
}

const styles = StyleSheet.create({
  cells: {flex: 2.6},
  text: {flex: 3},
  code: {flex: 2},
  role: {minWidth: 84, justifyContent: 'flex-end'},
});
