import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Icon} from '../../../components/content/Icon';
import {Text} from '../../../components/content/Text';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {Touchable} from '../../../components/controls/Touchable';
import {FieldError} from '../../../components/forms/Field';
import {Row, Stack} from '../../../components/layout/Layout';
import {TitleCell} from '../../../components/tables/TitleCell';
import {formatRowNumbers} from '../../../domain/caseImport/textKeys';
import {describeOperation} from '../../../domain/operations/steps';
import {joinDetails} from '../../../domain/text/formatting';
import {CASE_ROLE_LABELS} from '../../../domain/text/labels';
import {selectProcedureLookup} from '../../../sync/recordSelectors';
import {useIsNarrowLayout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {OperationThumbnail} from '../OperationThumbnail';
import {getFieldTexts, getRowTitle} from './rowTexts';

/** `getLines(texts, row)` returns a cell's title, and optionally its subtitle. */
function buildColumn({getLines, weight = 'regular', ...column}) {
  function renderCell(row) {
    const [title, subtitle] = getLines(getFieldTexts(row), row);
    return <TitleCell title={title} subtitle={subtitle} weight={weight} />;
  }
  return {...column, renderCell};
}

export const PREVIEW_COLUMNS = [
  {title: 'Row', width: 52, getLines: (_texts, row) => [row.source.rowNumbers.join(', ')]},
  {title: 'Date', width: 108, getLines: ({surgeryDate}) => [surgeryDate]},
  {
    title: 'Procedure and diagnosis',
    flex: 4,
    weight: 'semibold',
    getLines: ({diagnosis, eye, title}, row) => [getRowTitle(row), joinDetails(diagnosis, eye, title)],
  },
  {title: 'Role', width: 88, getLines: ({role}) => [role]},
  {
    title: 'Attending and location',
    flex: 3,
    getLines: ({attendingName, locationId, venue}) => [attendingName ?? venue, locationId],
  },
  {title: 'Patient code', width: 112, getLines: ({patientCode}) => [patientCode]},
].map(buildColumn);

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
});
