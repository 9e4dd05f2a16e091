import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../../components/controls/Button';
import {RowGroup} from '../../../components/layout/Card';
import {OptionRow} from '../../../components/sheets/OptionSheet';
import {Sheet} from '../../../components/sheets/Sheet';
import {EYE_OPTIONS, toListOption} from '../../../domain/caseImport/matching/details';
import {toLocationOption} from '../../../domain/caseImport/matching/locations';
import {toTextOption} from '../../../domain/caseImport/matching/match';
import {CASE_FIELDS} from '../../../domain/cases/caseFields';
import {removeDuplicates} from '../../../domain/collections';
import {listImpliedStepKeys} from '../../../domain/operations/impliedSteps';
import {formatDate} from '../../../domain/text/formatting';
import {CASE_ROLE_LABELS, listOptions} from '../../../domain/text/labels';
import {selectToday} from '../../../state/deviceSlice';
import {selectFellowship} from '../../../sync/accountSelectors';
import {AttendingSheet} from '../../caseForm/AttendingSheet';
import {RecordDateSheet} from '../../caseForm/RecordDateSheet';
import {selectProgramLocations} from '../importSelectors';
import {MultipleChoiceSheet} from '../MultipleChoiceSheet';
import {ProcedureValueSheet} from './ProcedureValueSheet';
import {TextValueSheet} from './TextValueSheet';

/** Lists `candidates`, then the other `options`. */
function OptionValueSheet({
  title,
  candidates,
  options,
  option: currentOption,
  skipLabel,
  onSelect,
  onDismiss,
  children,
}) {
  function selectOption(option) {
    onDismiss();
    onSelect(option);
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <RowGroup>
        {removeDuplicates([...candidates, ...options], ({value}) => value).map((option) => (
          <OptionRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === currentOption?.value}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
      {children}
      {skipLabel && <Button label={skipLabel} variant="subtle" onPress={() => selectOption(null)} />}
    </Sheet>
  );
}

const RoleValueSheet = (props) => <OptionValueSheet {...props} options={listOptions(CASE_ROLE_LABELS)} />;

const EyeValueSheet = (props) => <OptionValueSheet {...props} options={EYE_OPTIONS} skipLabel={undefined} />;

function LocationValueSheet(props) {
  return <OptionValueSheet {...props} options={useSelector(selectProgramLocations).map(toLocationOption)} />;
}

function AttendingValueSheet(props) {
  const {candidates, option, onSelect, onDismiss} = props;
  const {programId} = useSelector(selectFellowship);
  const [isSearching, setIsSearching] = useState(candidates.length < 2);
  if (isSearching) {
    return (
      <AttendingSheet
        programId={programId}
        value={option?.value}
        onSelect={(name) => onSelect(toTextOption(name))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <OptionValueSheet {...props} options={option ? [option] : []}>
      <Button label="Someone else" variant="outlined" onPress={() => setIsSearching(true)} />
    </OptionValueSheet>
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

function ListValueSheet({field, title, option, hiddenKeys = [], onSelect, onDismiss}) {
  return (
    <MultipleChoiceSheet
      title={title}
      options={listOptions(CASE_FIELDS[field].valueLabels).filter(({value}) => !hiddenKeys.includes(value))}
      values={option.value}
      onSelect={(keys) => onSelect(toListOption(field, keys))}
      onDismiss={onDismiss}
    />
  );
}

function StepsValueSheet({procedure, ...props}) {
  return <ListValueSheet {...props} hiddenKeys={procedure ? listImpliedStepKeys(procedure) : []} />;
}

const FIELD_SHEETS = {
  procedureId: ProcedureValueSheet,
  stepKeys: StepsValueSheet,
  role: RoleValueSheet,
  locationId: LocationValueSheet,
  attendingName: AttendingValueSheet,
  surgeryDate: DateValueSheet,
  eye: EyeValueSheet,
  complicationKeys: ListValueSheet,
};

/**
 * Replaces the current `option` of a `field`, for a value group or for one row. `cells` are those of the file, and
 * `candidates` are listed first. `onSelect` receives the new option, or null from the button named `skipLabel`.
 * A row also passes its `procedure`, if it has one.
 */
export function ValueSheet(props) {
  const FieldSheet = FIELD_SHEETS[props.field] ?? TextValueSheet;
  return <FieldSheet {...props} />;
}
