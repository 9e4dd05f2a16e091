import {StyleSheet} from 'react-native';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useIsWideLayout} from '../../../theme/theme';
import {CaseRow} from '../../cases/CaseRow';
import {RoleBadge} from '../RoleBadge';

function CaseColumns({record}) {
  return (
    <Row gap="md" style={styles.columns}>
      <Text style={styles.text}>{record.attendingName}</Text>
      <Text color="textMuted" style={styles.text}>
        {record.locationName}
      </Text>
      <Text color="textMuted" style={styles.code}>
        {record.patientCode}
      </Text>
      <Row style={styles.role}>
        <RoleBadge role={record.role} />
      </Row>
    </Row>
  );
}

/** The wide layout has room for every field, so the details become columns. */
export function FellowCaseRow({record, onPress}) {
  const wideProps = useIsWideLayout() && {subtitle: record.diagnosis, trailing: <CaseColumns record={record} />};
  return <CaseRow record={record} procedure={record.procedure} onPress={onPress} {...wideProps} />;
}

const styles = StyleSheet.create({
  columns: {flex: 2},
  text: {flex: 2},
  code: {flex: 1},
  role: {minWidth: 84, justifyContent: 'flex-end'},
});
