import {memo, useRef} from 'react';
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
import {PATIENT_CODE_INPUT_PROPS} from './patientCodeInput';

const PickerRow = memo(({field, text, error, onFocusField}) => (
  <FieldFrame field={field} error={error}>
    <ValueRow
      icon={CASE_FIELD_ICONS[field]}
      label={CASE_FIELDS[field].label}
      value={text}
      placeholder="Choose"
      error={error}
      onPress={() => onFocusField(field)}
    />
  </FieldFrame>
));

const PatientCodeRow = memo(({patientCode, error, onChange}) => {
  const inputRef = useRef(null);
  const textAlign = useIsTextLarge() ? 'left' : 'right';
  return (
    <FieldFrame field="patientCode" error={error} focusRef={inputRef}>
      <ValueRow icon={CASE_FIELD_ICONS.patientCode} label="Patient code" error={error}>
        <PlainTextInput
          {...PATIENT_CODE_INPUT_PROPS}
          ref={inputRef}
          aria-label="Patient code"
          aria-invalid={Boolean(error)}
          value={patientCode}
          onChangeText={(text) => onChange({patientCode: text})}
          style={[styles.codeInput, {textAlign}, patientCode !== '' && styles.filledCodeInput]}
        />
      </ValueRow>
    </FieldFrame>
  );
});

const DetailsRow = memo(({summary, error, onFocusField}) => (
  <FieldFrame field="privateNote" error={error}>
    <ValueRow
      icon="text-box-plus-outline"
      label={summary ? 'Details' : 'Eye, complications, note'}
      value={summary}
      error={error}
      onPress={() => onFocusField('privateNote')}
    />
  </FieldFrame>
));

function summarizeDetails({eye, complicationKeys, privateNote}) {
  const complications = complicationKeys.length > 0 && formatCount(complicationKeys.length, 'complication');
  return joinDetails(EYE_LABELS[eye], complications, privateNote.trim() && 'Private note');
}

/** The location, attending, date, patient code and further details of a CaseForm. */
export function FieldRows({programId, values, errors, onChange, onFocusField}) {
  const today = useSelector(selectToday);
  const location = useSelector(selectLocationsById).get(values.locationId);
  const getPickerProps = (field) => ({field, error: errors[field], onFocusField});
  return (
    <RowGroup>
      <PickerRow {...getPickerProps('locationId')} text={location?.name} />
      <>
        <PickerRow {...getPickerProps('attendingName')} text={values.attendingName} />
        <AttendingSuggestion programId={programId} attendingName={values.attendingName} onChange={onChange} />
      </>
      <PickerRow {...getPickerProps('surgeryDate')} text={formatDateWithDayName(values.surgeryDate, today)} />
      <PatientCodeRow patientCode={values.patientCode} error={errors.patientCode} onChange={onChange} />
      <DetailsRow summary={summarizeDetails(values)} error={errors.privateNote} onFocusField={onFocusField} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  codeInput: {minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACING.md, fontSize: 15},
  filledCodeInput: {fontFamily: FONTS.semibold},
});
