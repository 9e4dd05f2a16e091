import {useState} from 'react';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {Field} from '../../components/forms/Field';
import {RowGroup} from '../../components/layout/Card';
import {Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {ValueRow} from '../../components/lists/ListRow';
import {OptionSheet} from '../../components/sheets/OptionSheet';
import {Banner} from '../../components/status/Banner';
import {cleanCell, COLUMNS} from '../../domain/caseImport/columns';
import {quoteCell} from '../../domain/caseImport/rowValidation';
import {formatCount} from '../../domain/text/formatting';
import {StepHeading} from './StepHeading';

const SAMPLE_ROW_COUNT = 50;
const NO_COLUMN = {value: 'none', label: 'No column'};
const SECTIONS = [
  {
    label: 'Every case needs',
    columns: ['date', 'procedure', 'diagnosis', 'role', 'location', 'attending'],
    isRequired: true,
  },
  {label: 'Optional', columns: ['patientCode', 'cpt', 'attendingFirstName', 'category'], isRequired: false},
];

function describeSample(table, columnIndex) {
  const sample = table.rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({cells}) => cleanCell(cells[columnIndex]))
    .find(Boolean);
  return sample ? quoteCell(sample) : 'Blank in the first rows';
}

function describeMissingColumn(column, mapping) {
  return column === 'procedure' && mapping.cpt !== null ? 'Matched by CPT' : 'Set one value next';
}

function ColumnRow({table, mapping, column, isRequired, onPress}) {
  const header = table.headers[mapping[column]];
  const detail = header ? describeSample(table, mapping[column]) : isRequired && describeMissingColumn(column, mapping);
  return (
    <ValueRow
      label={COLUMNS[column].label}
      value={[header ?? NO_COLUMN.label, detail].filter(Boolean).join(', ')}
      onPress={onPress}>
      <Stack fill gap="none">
        <Text
          weight={header ? 'semibold' : 'regular'}
          color={header ? 'text' : 'textMuted'}
          align="right"
          numberOfLines={2}>
          {header ?? NO_COLUMN.label}
        </Text>
        {detail && (
          <Text variant="caption" color={header ? 'textMuted' : 'warning'} align="right" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Stack>
    </ValueRow>
  );
}

export function ColumnsStep({fileName, table, wizard: {mapping, setColumn, confirmColumns}}) {
  const [openColumn, setOpenColumn] = useState(null);
  const unmappedHeaders = table.headers.filter((_, index) => !Object.values(mapping).includes(index));
  const footer = (
    <Stack fill>
      <Button label="Next: Match values" trailingIcon="arrow-right" onPress={confirmColumns} />
    </Stack>
  );
  return (
    <Screen title="Import cases" footer={footer}>
      <StepHeading
        stepNumber={1}
        title="Check the columns"
        message={`${fileName} has ${formatCount(table.rows.length, 'row')}.`}
      />
      {SECTIONS.map(({label, columns, isRequired}) => (
        <Field key={label} label={label}>
          <RowGroup>
            {columns.map((column) => (
              <ColumnRow
                key={column}
                table={table}
                mapping={mapping}
                column={column}
                isRequired={isRequired}
                onPress={() => setOpenColumn(column)}
              />
            ))}
          </RowGroup>
        </Field>
      ))}
      {unmappedHeaders.length > 0 && (
        <Banner icon="shield-check-outline" message={`Not saved or uploaded: ${unmappedHeaders.join(', ')}`} />
      )}
      <Text variant="caption" color="textMuted" align="center">
        De-identified data only. Leave out any column with patient names, birth dates or record numbers.
      </Text>
      {openColumn && (
        <OptionSheet
          title={`${COLUMNS[openColumn].label} column`}
          options={[
            NO_COLUMN,
            ...table.headers.map((label, index) => ({value: index, label, description: describeSample(table, index)})),
          ]}
          value={mapping[openColumn] ?? NO_COLUMN.value}
          onSelect={(value) => setColumn(openColumn, value === NO_COLUMN.value ? null : value)}
          onDismiss={() => setOpenColumn(null)}
        />
      )}
    </Screen>
  );
}
