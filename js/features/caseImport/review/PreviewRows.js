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

function RowThumbnail({row}) {
  const operation = row.options.procedureId;
  return operation ? <OperationThumbnail option={operation} /> : <Thumbnail icon="help" tone="warning" />;
}

function renderTitleCell(row) {
  const {diagnosis, eye, title} = getFieldTexts(row);
  const subtitle = joinDetails(diagnosis, eye, title);
  return <TitleCell leading={<RowThumbnail row={row} />} title={getRowTitle(row)} subtitle={subtitle} />;
}

/** `getLines(texts, row)` returns a cell's title, and optionally its subtitle. */
function buildTextColumn({getLines, ...column}) {
  function renderCell(row) {
    const [title, subtitle] = getLines(getFieldTexts(row), row);
    return <TitleCell title={title} subtitle={subtitle} weight="regular" />;
  }
  return {...column, renderCell};
}

const LEADING_COLUMNS = [
  buildTextColumn({title: 'Row', width: 52, getLines: (_texts, row) => [row.source.rowNumbers.join(', ')]}),
  buildTextColumn({title: 'Date', width: 108, getLines: ({surgeryDate}) => [surgeryDate]}),
];
const CASE_COLUMNS = [
  ...LEADING_COLUMNS,
  {title: 'Procedure and diagnosis', flex: 5, renderCell: renderTitleCell},
  buildTextColumn({title: 'Role', width: 88, getLines: ({role}) => [role]}),
  buildTextColumn({
    title: 'Attending and location',
    flex: 3,
    getLines: ({attendingName, locationId, venue}) => [attendingName ?? venue, locationId],
  }),
  buildTextColumn({title: 'Patient code', width: 112, getLines: ({patientCode}) => [patientCode]}),
];
const ACTIVITY_COLUMNS = [
  ...LEADING_COLUMNS,
  {title: 'Activity', flex: 5, renderCell: renderTitleCell},
  buildTextColumn({title: 'Venue', flex: 3, getLines: ({venue}) => [venue]}),
];

/** The case columns can also show an activity, so they serve `rows` of both kinds. */
export const getPreviewColumns = (rows) => (rows.every(({activity}) => activity) ? ACTIVITY_COLUMNS : CASE_COLUMNS);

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
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="md">
        {hasThumbnail && <RowThumbnail row={row} />}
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
