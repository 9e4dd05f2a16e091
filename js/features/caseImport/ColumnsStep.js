import {useMemo, useState} from 'react';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {Field} from '../../components/forms/Field';
import {RowGroup} from '../../components/layout/Card';
import {Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {ValueRow} from '../../components/lists/ListRow';
import {OptionSheet} from '../../components/sheets/OptionSheet';
import {Banner} from '../../components/status/Banner';
import {listSampleCells} from '../../domain/caseImport/columnContents';
import {listMappedIndexes, listUnmappedStepIndexes} from '../../domain/caseImport/columnMapping';
import {COLUMNS} from '../../domain/caseImport/columns';
import {quoteCell} from '../../domain/caseImport/textKeys';
import {formatCount} from '../../domain/text/formatting';
import {useIsTextLarge} from '../../theme/layout';
import {MultipleChoiceSheet} from './MultipleChoiceSheet';
import {StepHeading} from './StepHeading';

const NO_COLUMN = {value: 'none', label: 'No column'};
const REQUIRED_COLUMNS = ['date', 'procedure', 'diagnosis', 'role', 'location', 'attending'];
const USUAL_COLUMNS = ['steps', 'eye', 'complications', 'note', 'patientCode', 'cpt', 'count'];
// Each is listed if the file has it, or on request.
const RARE_COLUMNS = Object.keys(COLUMNS).filter((column) => ![...REQUIRED_COLUMNS, ...USUAL_COLUMNS].includes(column));
const LIST_HINTS = {
  steps: 'Choose every column with more procedures, CPT numbers or a check mark for a step.',
  otherDiagnoses: 'Choose every other column with a diagnosis of the case.',
  tallies: 'Choose every column that counts one activity, such as Injections.',
};

function describeSample(table, columnIndex) {
  const [sample] = listSampleCells(table, columnIndex);
  return sample ? quoteCell(sample) : 'Blank in the first rows';
}

function describeMissingColumn(column, mapping) {
  if (column === 'note') {
    return {text: 'Notes often hold names'};
  }
  const isReplaced = column === 'procedure' && (mapping.cpt !== null || mapping.steps.length > 0);
  const isNeeded =
    REQUIRED_COLUMNS.includes(column) && !isReplaced && (column === 'date' || mapping.tallies.length === 0);
  return isNeeded ? {text: 'Set one value next', color: 'warning'} : {};
}

function ColumnRow({table, mapping, column, onPress}) {
  const align = useIsTextLarge() ? 'left' : 'right';
  const indexes = listMappedIndexes({[column]: mapping[column]});
  const header = indexes.length > 0 ? indexes.map((index) => table.headers[index]).join(', ') : undefined;
  const sample = column === 'caseId' ? 'Combines rows' : describeSample(table, indexes[0]);
  const {text: detail, color = 'textMuted'} = header ? {text: sample} : describeMissingColumn(column, mapping);
  return (
    <ValueRow
      label={COLUMNS[column].label}
      value={[header ?? NO_COLUMN.label, detail].filter(Boolean).join(', ')}
      onPress={onPress}>
      <Stack fill gap="none">
        <Text
          weight={header ? 'semibold' : 'regular'}
          color={header ? 'text' : 'textMuted'}
          align={align}
          numberOfLines={2}>
          {header ?? NO_COLUMN.label}
        </Text>
        {detail && (
          <Text variant="caption" color={color} align={align} numberOfLines={header ? 1 : undefined}>
            {detail}
          </Text>
        )}
      </Stack>
    </ValueRow>
  );
}

function ColumnSheet({table, column, value, onSelect, onDismiss}) {
  const {label, isList} = COLUMNS[column];
  const options = table.headers.map((header, index) => ({
    value: index,
    label: header,
    description: describeSample(table, index),
  }));
  if (isList) {
    return (
      <MultipleChoiceSheet
        title={label}
        hint={LIST_HINTS[column]}
        options={options}
        values={value}
        onSelect={onSelect}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <OptionSheet
      title={`${label} column`}
      options={[NO_COLUMN, ...options]}
      value={value ?? NO_COLUMN.value}
      onSelect={(index) => onSelect(index === NO_COLUMN.value ? null : index)}
      onDismiss={onDismiss}
    />
  );
}

export function ColumnsStep({fileName, table, wizard: {mapping, setColumn, confirmColumns}}) {
  const [openColumn, setOpenColumn] = useState(null);
  const [rareColumns, setRareColumns] = useState(() =>
    RARE_COLUMNS.filter((column) => listMappedIndexes({[column]: mapping[column]}).length > 0),
  );
  const unmappedStepIndexes = useMemo(() => listUnmappedStepIndexes(table, mapping), [table, mapping]);
  const mappedIndexes = listMappedIndexes({...mapping, caseId: null, status: null});
  const unmappedHeaders = table.headers.filter((_, index) => !mappedIndexes.includes(index));
  const renderRow = (column) => (
    <ColumnRow key={column} table={table} mapping={mapping} column={column} onPress={() => setOpenColumn(column)} />
  );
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
      {unmappedStepIndexes.map((index) => (
        <Banner
          key={index}
          tone="warning"
          message={`${quoteCell(table.headers[index])} names procedures, and is left out. Add it if they were done in these cases.`}
          action={{label: 'Add', onPress: () => setColumn('steps', [...mapping.steps, index])}}
        />
      ))}
      <Field label="Every case needs">
        <RowGroup>{REQUIRED_COLUMNS.map(renderRow)}</RowGroup>
      </Field>
      <Field
        label="Optional"
        action={
          rareColumns.length < RARE_COLUMNS.length && {
            label: 'More columns',
            onPress: () => setRareColumns(RARE_COLUMNS),
          }
        }>
        <RowGroup>{[...USUAL_COLUMNS, ...rareColumns].map(renderRow)}</RowGroup>
      </Field>
      {unmappedHeaders.length > 0 && (
        <Banner icon="shield-check-outline" message={`Not saved or uploaded: ${unmappedHeaders.join(', ')}`} />
      )}
      <Text variant="caption" color="textMuted" align="center">
        De-identified data only. Leave out any column with patient names, birth dates or record numbers.
      </Text>
      {openColumn && (
        <ColumnSheet
          table={table}
          column={openColumn}
          value={mapping[openColumn]}
          onSelect={(value) => setColumn(openColumn, value)}
          onDismiss={() => setOpenColumn(null)}
        />
      )}
    </Screen>
  );
}
