import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {CASE_FIELD_ICONS} from '../../components/cases/fieldIcons';
import {PlainTextInput} from '../../components/forms/TextField';
import {RowGroup} from '../../components/layout/Card';
import {ValueRow} from '../../components/lists/ListRow';
import {CASE_FIELDS} from '../../domain/cases/caseFields';
import {formatCount, formatDateWithDayName, joinDetails} from '../../domain/text/formatting';
import {EYE_LABELS} from '../../domain/text/labels';
import {selectToday} from '../../state/deviceSlice';
import {selectLocationsById} from '../../sync/accountSelectors';
import {useIsTextLarge} from '../../theme/layout';
import {FONTS, MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {AttendingSuggestion} from './AttendingSuggestion';
import {FieldFrame} from './FieldFrame';
import {useFieldError, useFieldValue, useFormContext, useFormState} from './formHooks';
import {PATIENT_CODE_INPUT_PROPS} from './patientCodeInput';

function PickerRow({field, ...props}) {
  const {focusField} = useFormContext();
  const error = useFieldError(field);
  return (
    <FieldFrame field={field}>
      <ValueRow
        icon={CASE_FIELD_ICONS[field]}
        label={CASE_FIELDS[field].label}
        placeholder="Choose"
        error={error}
        onPress={() => focusField(field)}
        {...props}
      />
    </FieldFrame>
  );
}

function LocationRow() {
  const location = useSelector(selectLocationsById).get(useFieldValue('locationId'));
  return <PickerRow field="locationId" value={location?.name} />;
}

function AttendingRow() {
  const attendingName = useFieldValue('attendingName');
  return (
    <>
      <PickerRow field="attendingName" value={attendingName} />
      <AttendingSuggestion attendingName={attendingName} />
    </>
  );
}

function DateRow() {
  const today = useSelector(selectToday);
  const surgeryDate = useFieldValue('surgeryDate');
  return <PickerRow field="surgeryDate" value={formatDateWithDayName(surgeryDate, today)} />;
}

function PatientCodeRow() {
  const {changeValues} = useFormContext();
  const patientCode = useFieldValue('patientCode');
  const error = useFieldError('patientCode');
  const inputRef = useRef(null);
  const textAlign = useIsTextLarge() ? 'left' : 'right';
  return (
    <FieldFrame field="patientCode" focusRef={inputRef}>
      <ValueRow icon={CASE_FIELD_ICONS.patientCode} label="Patient code" error={error}>
        <PlainTextInput
          {...PATIENT_CODE_INPUT_PROPS}
          ref={inputRef}
          aria-label="Patient code"
          aria-invalid={Boolean(error)}
          value={patientCode}
          onChangeText={(text) => changeValues({patientCode: text})}
          style={[styles.codeInput, {textAlign}, patientCode !== '' && styles.filledCodeInput]}
        />
      </ValueRow>
    </FieldFrame>
  );
}

function summarizeDetails({eye, complicationKeys, privateNote}) {
  const complications = complicationKeys.length > 0 && formatCount(complicationKeys.length, 'complication');
  return joinDetails(EYE_LABELS[eye], complications, privateNote.trim() && 'Private note');
}

function DetailsRow() {
  const summary = useFormState(({values}) => summarizeDetails(values));
  const label = summary ? 'Details' : 'Eye, complications, note';
  return <PickerRow field="privateNote" icon="text-box-plus-outline" label={label} value={summary} placeholder="" />;
}

export function FieldRows() {
  return (
    <RowGroup>
      <LocationRow />
      <AttendingRow />
      <DateRow />
      <PatientCodeRow />
      <DetailsRow />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  codeInput: {minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACING.md, fontSize: 15},
  filledCodeInput: {fontFamily: FONTS.semibold},
});
