import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {CheckPillGroup} from '../../components/cases/CheckPill';
import {Button} from '../../components/controls/Button';
import {Pill} from '../../components/controls/Pill';
import {Field} from '../../components/forms/Field';
import {TextField} from '../../components/forms/TextField';
import {Grid} from '../../components/layout/Layout';
import {Sheet} from '../../components/sheets/Sheet';
import {MAX_LENGTHS} from '../../domain/cases/caseValidation';
import {DEIDENTIFICATION_MESSAGE} from '../../domain/text/deidentification';
import {COMPLICATION_LABELS, EYE_LABELS, listOptions} from '../../domain/text/labels';
import {SPACING} from '../../theme/tokens';

const PRIVACY_ANNOTATION = 'Only you can see this';

/** The eye is optional, so a second tap clears it. */
const EyeField = memo(({eye, onChange}) => (
  <Field label="Eye">
    <View role="radiogroup" aria-label="Eye">
      <Grid columnCount={3}>
        {listOptions(EYE_LABELS).map(({value, label}) => (
          <Pill
            key={value}
            label={label}
            isSelected={value === eye}
            onPress={() => onChange({eye: value === eye ? null : value})}
            style={styles.eyePill}
          />
        ))}
      </Grid>
    </View>
  </Field>
));

const ComplicationsField = memo(({complicationKeys, onChange}) => (
  <Field label="Complications" annotation={PRIVACY_ANNOTATION}>
    <CheckPillGroup
      label="Complications"
      options={listOptions(COMPLICATION_LABELS)}
      values={complicationKeys}
      onChange={(keys) => onChange({complicationKeys: keys})}
    />
  </Field>
));

/**
 * The eye, private note and complications of a CaseForm. Each change reaches the form and its draft at once.
 * The note precedes the long list of complications, so that its `error` is in view on a small phone.
 */
export function DetailsSheet({values, error, onChange, onDismiss}) {
  return (
    <Sheet
      isTall
      title="Eye, complications, note"
      footer={<Button label="Done" onPress={onDismiss} />}
      onDismiss={onDismiss}>
      <EyeField eye={values.eye} onChange={onChange} />
      <TextField
        multiline
        label="Private note"
        placeholder="What would you do differently?"
        hint={`${PRIVACY_ANNOTATION}. ${DEIDENTIFICATION_MESSAGE}`}
        value={values.privateNote}
        error={error}
        maxLength={MAX_LENGTHS.privateNote}
        onChangeText={(privateNote) => onChange({privateNote})}
      />
      <ComplicationsField complicationKeys={values.complicationKeys} onChange={onChange} />
    </Sheet>
  );
}

const styles = StyleSheet.create({eyePill: {paddingHorizontal: SPACING.xs}});
