import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {CASE_FIELD_ICONS} from '../../components/cases/fieldIcons';
import {PlainTextInput} from '../../components/forms/TextField';
import {RowGroup} from '../../components/layout/Card';
import {ValueRow} from '../../components/lists/ListRow';
import {CASE_FIELDS} from '../../domain/cases/caseFields';
import {formatDateWithDayName} from '../../domain/text/formatting';
import {selectToday} from '../../state/deviceSlice';
import {selectLocationsById} from '../../sync/accountSelectors';
import {useIsTextLarge} from '../../theme/layout';
import {FONTS, SPACING} from '../../theme/tokens';
import {PATIENT_CODE_INPUT_PROPS} from './patientCodeInput';

/** The location, attending, date and patient code of a CaseForm. */
export function FieldRows({values, errors, inputRefs, setField, focusField}) {
  const today = useSelector(selectToday);
  const textAlign = useIsTextLarge() ? 'left' : 'right';
  const pickerTexts = {
    locationId: useSelector(selectLocationsById).get(values.locationId)?.name,
    attendingName: values.attendingName,
    surgeryDate: formatDateWithDayName(values.surgeryDate, today),
  };
  return (
    <RowGroup>
      {Object.entries(pickerTexts).map(([field, text]) => (
        <ValueRow
          key={field}
          icon={CASE_FIELD_ICONS[field]}
          label={CASE_FIELDS[field].label}
          value={text}
          placeholder="Choose"
          error={errors[field]}
          onPress={() => focusField(field)}
        />
      ))}
      <ValueRow icon={CASE_FIELD_ICONS.patientCode} label="Patient code" error={errors.patientCode}>
        <PlainTextInput
          {...PATIENT_CODE_INPUT_PROPS}
          ref={inputRefs.patientCode}
          aria-label="Patient code"
          aria-invalid={Boolean(errors.patientCode)}
          value={values.patientCode}
          onChangeText={(text) => setField('patientCode', text)}
          style={[styles.codeInput, {textAlign}, values.patientCode !== '' && styles.filledCodeInput]}
        />
      </ValueRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  codeInput: {marginVertical: -SPACING.md, fontSize: 15},
  filledCodeInput: {fontFamily: FONTS.semibold},
});
