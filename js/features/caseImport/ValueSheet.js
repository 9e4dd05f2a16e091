import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {TextField} from '../../components/forms/TextField';
import {OptionSheet} from '../../components/sheets/OptionSheet';
import {Sheet} from '../../components/sheets/Sheet';
import {toLocationOption} from '../../domain/caseImport/valueMatching';
import {MAX_LENGTHS} from '../../domain/cases/caseValidation';
import {validateFreeText} from '../../domain/text/deidentification';
import {formatCount, formatDate} from '../../domain/text/formatting';
import {CASE_ROLE_LABELS, listOptions} from '../../domain/text/labels';
import {selectToday} from '../../state/deviceSlice';
import {selectFellowship} from '../../sync/accountSelectors';
import {AttendingSheet} from '../caseForm/AttendingSheet';
import {RecordDateSheet} from '../caseForm/RecordDateSheet';
import {selectProgramLocations} from './importSelectors';
import {ProcedureValueSheet} from './ProcedureValueSheet';
import {describeGroup} from './ValueGroupRow';

function ListValueSheet({options, group, option, onSelect, onDismiss}) {
  return (
    <OptionSheet
      title={describeGroup(group)}
      options={[...options, {value: 'skip', label: `Skip ${formatCount(group.rowCount, 'row')}`}]}
      value={option?.value}
      onSelect={(selectedValue) => onSelect(options.find(({value}) => value === selectedValue) ?? null)}
      onDismiss={onDismiss}
    />
  );
}

function RoleValueSheet(props) {
  return <ListValueSheet {...props} options={listOptions(CASE_ROLE_LABELS)} />;
}

function LocationValueSheet(props) {
  return <ListValueSheet {...props} options={useSelector(selectProgramLocations).map(toLocationOption)} />;
}

function DiagnosisValueSheet({group, option, onSelect, onDismiss}) {
  const [text, setText] = useState(option?.value ?? 'Not recorded');
  const diagnosis = text.trim();
  const error = validateFreeText(text, MAX_LENGTHS.diagnosis);

  function selectDiagnosis() {
    onDismiss();
    onSelect({value: diagnosis, label: diagnosis});
  }

  const footer = (
    <Button
      label={`Use for ${formatCount(group.rowCount, 'row')}`}
      isDisabled={!diagnosis || Boolean(error)}
      onPress={selectDiagnosis}
    />
  );
  return (
    <Sheet title={describeGroup(group)} footer={footer} onDismiss={onDismiss}>
      <TextField
        label="Diagnosis"
        hint="You can edit each case after the import."
        value={text}
        error={error}
        maxLength={MAX_LENGTHS.diagnosis}
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={setText}
      />
    </Sheet>
  );
}

function AttendingValueSheet({option, onSelect, onDismiss}) {
  const {programId} = useSelector(selectFellowship);
  return (
    <AttendingSheet
      programId={programId}
      value={option?.value}
      onSelect={(name) => onSelect({value: name, label: name})}
      onDismiss={onDismiss}
    />
  );
}

function DateValueSheet({option, onSelect, onDismiss}) {
  const today = useSelector(selectToday);
  return (
    <RecordDateSheet
      value={option?.value ?? today}
      onSelect={(date) => onSelect({value: date, label: formatDate(date)})}
      onDismiss={onDismiss}
    />
  );
}

const FIELD_SHEETS = {
  procedureId: ProcedureValueSheet,
  diagnosis: DiagnosisValueSheet,
  role: RoleValueSheet,
  locationId: LocationValueSheet,
  attendingName: AttendingValueSheet,
  surgeryDate: DateValueSheet,
};

/** Replaces the current `option` of `group`. `onSelect` receives the new option, or null to skip the group's rows. */
export function ValueSheet(props) {
  const FieldSheet = FIELD_SHEETS[props.group.field];
  return <FieldSheet {...props} />;
}
