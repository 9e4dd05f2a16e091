import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Icon} from '../../../components/content/Icon';
import {Text} from '../../../components/content/Text';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {Touchable} from '../../../components/controls/Touchable';
import {FieldError} from '../../../components/forms/Field';
import {Row, Stack} from '../../../components/layout/Layout';
import {formatRowNumbers} from '../../../domain/caseImport/textKeys';
import {describeOperation} from '../../../domain/operations/steps';
import {joinDetails} from '../../../domain/text/formatting';
import {CASE_ROLE_LABELS} from '../../../domain/text/labels';
import {selectProcedureLookup} from '../../../sync/recordSelectors';
import {useIsNarrowLayout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {OperationThumbnail} from '../OperationThumbnail';
import {getFieldTexts, getRowTitle} from './rowTexts';

function buildTextColumn({title, flex, weight, getText}) {
  const renderCell = (row) => (
    <Text weight={weight} numberOfLines={3} style={styles.cellText}>
      {getText(getFieldTexts(row), row)}
    </Text>
  );
  return {title, flex, renderCell};
}

export const PREVIEW_COLUMNS = [
  {title: 'Row', flex: 1.1, getText: (_texts, row) => row.source.rowNumbers.join(', ')},
  {title: 'Date', flex: 2.3, getText: ({surgeryDate}) => surgeryDate},
  {title: 'Procedure', flex: 4, weight: 'semibold', getText: (_texts, row) => getRowTitle(row)},
  {title: 'Diagnosis', flex: 3.6, getText: ({diagnosis, eye, title}) => joinDetails(diagnosis, eye, title)},
  {title: 'Role', flex: 1.7, getText: ({role}) => role},
  {title: 'Location', flex: 3.2, getText: ({locationId, venue}) => locationId ?? venue},
  {title: 'Attending', flex: 2.6, getText: ({attendingName}) => attendingName},
  {title: 'Code', flex: 1.8, getText: ({patientCode}) => patientCode},
].map(buildTextColumn);

function describeDuplicate({record, isExact}, getProcedure) {
  if (!record) {
    return 'Your log already has as many on this day.';
  }
  const operation = describeOperation(getProcedure(record.procedureId), record.stepKeys);
  const details = joinDetails(operation, record.diagnosis, CASE_ROLE_LABELS[record.role], record.attendingName);
  return isExact ? 'Already in your log.' : `Probably in your log as ${details}`;
}

/** Says why `row` is left out, if it is. */
export function RowStatus({row: {errors, duplicate}}) {
  const getProcedure = useSelector(selectProcedureLookup);
  if (duplicate) {
    return (
      <Text variant="caption" weight="medium" color={duplicate.isExact ? 'textMuted' : 'warning'}>
        {describeDuplicate(duplicate, getProcedure)}
      </Text>
    );
  }
  return Object.entries(errors).map(([field, message]) => <FieldError key={field} message={message} />);
}

export const renderRowStatus = (row) =>
  (row.duplicate || Object.keys(row.errors).length > 0) && <RowStatus row={row} />;

export function PreviewListRow({row, onPress}) {
  const hasThumbnail = !useIsNarrowLayout();
  const texts = getFieldTexts(row);
  const details = [
    joinDetails(formatRowNumbers(row.source.rowNumbers), texts.surgeryDate, texts.role),
    joinDetails(texts.diagnosis, texts.eye, texts.complicationKeys, texts.patientCode, texts.title),
    joinDetails(texts.locationId, texts.attendingName, texts.venue),
  ];
  const operation = row.options.procedureId;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="md">
        {hasThumbnail &&
          (operation ? <OperationThumbnail option={operation} /> : <Thumbnail icon="help" tone="warning" />)}
        <Stack fill gap="none">
          <Text weight="semibold" numberOfLines={2}>
            {getRowTitle(row)}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={6}>
            {details.filter(Boolean).join('\n')}
          </Text>
        </Stack>
        <Icon name="chevron-right" color="textMuted" />
      </Row>
      <RowStatus row={row} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  cellText: {flex: 1},
});
