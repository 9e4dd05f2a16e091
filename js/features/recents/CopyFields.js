import {DateField} from '../../components/forms/DateField';
import {TextField} from '../../components/forms/TextField';
import {Card} from '../../components/layout/Card';
import {Grid} from '../../components/layout/Layout';
import {useIsNarrowLayout} from '../../theme/layout';
import {PATIENT_CODE_INPUT_PROPS} from '../caseForm/patientCodeInput';

/** The date and patient code of one copy in Bulk duplicate. */
export function CopyFields({title, copy, errors, dateBounds, onChange}) {
  const isNarrow = useIsNarrowLayout();
  return (
    <Card title={title}>
      <Grid columnCount={isNarrow ? 1 : 2}>
        <DateField
          label="Date"
          accessibilityLabel={`${title} date`}
          value={copy.surgeryDate}
          error={errors.surgeryDate}
          {...dateBounds}
          onChange={(surgeryDate) => onChange({...copy, surgeryDate})}
        />
        <TextField
          {...PATIENT_CODE_INPUT_PROPS}
          label="Patient code"
          accessibilityLabel={`${title} patient code`}
          value={copy.patientCode}
          error={errors.patientCode}
          onChangeText={(patientCode) => onChange({...copy, patientCode})}
        />
      </Grid>
    </Card>
  );
}
