import {useState} from 'react';
import {Text} from '../../../components/content/Text';
import {Button} from '../../../components/controls/Button';
import {RowGroup} from '../../../components/layout/Card';
import {Grid} from '../../../components/layout/Layout';
import {ValueRow} from '../../../components/lists/ListRow';
import {Sheet} from '../../../components/sheets/Sheet';
import {describeOperationCells} from '../../../domain/caseImport/cells';
import {toTextOption} from '../../../domain/caseImport/matching/match';
import {editField} from '../../../domain/caseImport/rowEdits';
import {ROW_FIELDS} from '../../../domain/caseImport/rowValidation';
import {formatRowNumbers} from '../../../domain/caseImport/textKeys';
import {ValueSheet} from '../values/ValueSheet';
import {RowStatus} from './PreviewRows';
import {getFieldTexts} from './rowTexts';

/** Returns the label and the row edit of the button that moves a row into or out of the import. */
function getInclusionAction(row, edit) {
  if (edit.isExcluded) {
    return {label: 'Include', changes: {isExcluded: false}};
  }
  return row.duplicate
    ? {label: 'Import anyway', changes: {isIncluded: true}}
    : {label: 'Leave out', changes: {isExcluded: true}};
}

/** Corrects one row of the preview. */
export function RowSheet({row, wizard: {rowEdits, editRows, separateRows}, onDismiss}) {
  const [openField, setOpenField] = useState(null);
  const {key, source, values, options, errors} = row;
  const edit = rowEdits[key] ?? {};
  const texts = getFieldTexts(row);
  const inclusionAction = getInclusionAction(row, edit);

  function closeAndRun(action) {
    onDismiss();
    action();
  }

  if (openField) {
    const hasValidValue = values[openField] !== null && !(openField === 'surgeryDate' && errors.surgeryDate);
    return (
      <ValueSheet
        field={openField}
        title={ROW_FIELDS[openField].label}
        cells={source.cells}
        procedure={options.procedureId?.procedure}
        candidates={source.groups[openField]?.candidates ?? []}
        option={options[openField] ?? (hasValidValue ? toTextOption(values[openField]) : null)}
        onSelect={(option) => editRows({[key]: editField(edit, openField, option)})}
        onDismiss={() => setOpenField(null)}
      />
    );
  }
  const footer = (
    <Grid columnCount={2}>
      <Button
        isCompact
        label={inclusionAction.label}
        variant="outlined"
        onPress={() => closeAndRun(() => editRows({[key]: {...edit, ...inclusionAction.changes}}))}
      />
      <Button isCompact label="Done" onPress={onDismiss} />
    </Grid>
  );
  const fileText = describeOperationCells(source.cells);
  return (
    <Sheet title={formatRowNumbers(source.rowNumbers)} footer={footer} onDismiss={onDismiss}>
      {Boolean(fileText) && (
        <Text variant="caption" color="textMuted" numberOfLines={6}>
          Your file says: {fileText}
        </Text>
      )}
      {Boolean(row.duplicate || errors.row) && <RowStatus row={row} />}
      {source.rowNumbers.length > 1 && (
        <Button
          isCompact
          label="Separate these rows"
          icon="call-split"
          variant="subtle"
          onPress={() => closeAndRun(() => separateRows(source))}
        />
      )}
      <RowGroup>
        {Object.keys(ROW_FIELDS)
          .filter((field) => field in texts || field in errors)
          .map((field) => (
            <ValueRow
              key={field}
              label={ROW_FIELDS[field].label}
              value={texts[field]}
              placeholder="None"
              error={errors[field]}
              onPress={() => setOpenField(field)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
