import {useDispatch} from 'react-redux';
import {Text} from '../../components/content/Text';
import {Stepper} from '../../components/controls/Stepper';
import {buildNextKeyProps} from '../../components/forms/AccountFields';
import {FormField} from '../../components/forms/FormField';
import {PillField} from '../../components/forms/PillField';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {FormSheet} from '../../components/sheets/FormSheet';
import {formatActivityCount, isScholarly, MAX_ACTIVITY_TEXT_LENGTH} from '../../domain/activities/activities';
import {DEIDENTIFICATION_MESSAGE, validateDeidentified} from '../../domain/text/deidentification';
import {formatDate} from '../../domain/text/formatting';
import {LASER_TYPE_LABELS, listOptions} from '../../domain/text/labels';
import {saveRecords} from '../../sync/recordActions';

const LASER_TYPE_OPTIONS = [...listOptions(LASER_TYPE_LABELS), {value: null, label: 'Not specified'}];
const VENUE_PLACEHOLDERS = {publication: 'Journal or book', presentation: 'Meeting', conference: 'City or host'};

/** Edits the details of some or all activities of `group`. Those that then differ from the rest get their own row. */
export function ActivityDetailsSheet({group, onDismiss}) {
  const dispatch = useDispatch();
  const {type, date, records} = group;
  const hasText = Boolean(group.title || group.venue);
  const form = useSubmitForm({
    defaultValues: {
      title: group.title ?? '',
      venue: group.venue ?? '',
      laserType: group.laserType,
      // Two talks on one day rarely have the same title.
      count: isScholarly(group) && !hasText ? 1 : records.length,
    },
    async onSubmit({title, venue, laserType, count}) {
      const details = {title: title.trim() || null, venue: venue.trim() || null, laserType};
      await dispatch(saveRecords({activities: records.slice(0, count).map(({id}) => ({id, ...details}))}));
      onDismiss();
    },
  });
  const textProps = {
    control: form.control,
    maxLength: MAX_ACTIVITY_TEXT_LENGTH,
    rules: {validate: validateDeidentified},
  };

  return (
    <FormSheet title="Activity details" form={form} submitLabel="Save" onDismiss={onDismiss}>
      <Text color="textMuted">
        {formatActivityCount(records.length, type)} on {formatDate(date)}
      </Text>
      {type === 'laser' && (
        <PillField control={form.control} name="laserType" label="Laser type" options={LASER_TYPE_OPTIONS} />
      )}
      {(type !== 'laser' || hasText) && (
        <>
          <FormField {...textProps} {...buildNextKeyProps(() => form.setFocus('venue'))} name="title" label="Title" />
          <FormField
            {...textProps}
            name="venue"
            label="Venue"
            placeholder={VENUE_PLACEHOLDERS[type]}
            hint={DEIDENTIFICATION_MESSAGE}
            enterKeyHint="done"
            onSubmitEditing={form.submitForm}
          />
        </>
      )}
      {records.length > 1 && (
        <Stepper
          label="Apply to how many"
          value={form.watch('count')}
          maximum={records.length}
          onChange={(count) => form.setValue('count', count)}
        />
      )}
    </FormSheet>
  );
}
