import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {RowGroup} from '../../components/Card';
import {ValueRow} from '../../components/ListRow';
import {PlainTextInput} from '../../components/TextField';
import {MAX_LENGTHS} from '../../domain/caseValidation';
import {formatDateWithDayName} from '../../domain/formatting';
import {selectToday} from '../../state/deviceSlice';
import {selectLocationsById} from '../../sync/accountSelectors';
import {FONTS, SPACING} from '../../theme/tokens';

export function CaseDetailRows({values, errors, inputRefs, setField, focusField}) {
  const today = useSelector(selectToday);
  const location = useSelector(selectLocationsById).get(values.locationId);
  const getPickerProps = (field) => ({placeholder: 'Choose', error: errors[field], onPress: () => focusField(field)});
  return (
    <RowGroup>
      <ValueRow icon="hospital-building" label="Location" value={location?.name} {...getPickerProps('locationId')} />
      <ValueRow icon="doctor" label="Attending" value={values.attendingName} {...getPickerProps('attendingName')} />
      <ValueRow
        icon="calendar-blank-outline"
        label="Date"
        value={formatDateWithDayName(values.surgeryDate, today)}
        {...getPickerProps('surgeryDate')}
      />
      <ValueRow icon="shield-check-outline" label="Patient code" error={errors.patientCode}>
        <PlainTextInput
          ref={inputRefs.patientCode}
          aria-label="Patient code"
          placeholder="Optional"
          value={values.patientCode}
          maxLength={MAX_LENGTHS.patientCode}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={(text) => setField('patientCode', text)}
          style={[styles.codeInput, values.patientCode !== '' && styles.filledCodeInput]}
        />
      </ValueRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  codeInput: {marginVertical: -SPACING.md, fontSize: 15, textAlign: 'right'},
  filledCodeInput: {fontFamily: FONTS.semibold},
});
