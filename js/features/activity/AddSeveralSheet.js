import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {PillGroup} from '../../components/controls/Pill';
import {Stepper} from '../../components/controls/Stepper';
import {DateField} from '../../components/forms/DateField';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {Sheet} from '../../components/sheets/Sheet';
import {Banner} from '../../components/status/Banner';
import {ACTIVITY_LABELS, formatActivityCount, MAX_ACTIVITIES_PER_ENTRY} from '../../domain/activities/activities';
import {getDateBounds, validateRecordDate} from '../../domain/cases/caseValidation';
import {listOptions} from '../../domain/text/labels';
import {selectToday} from '../../state/deviceSlice';
import {selectFellowship} from '../../sync/accountSelectors';
import {useLogActivities} from './useLogActivities';

export function AddSeveralSheet({initialDate, onDismiss}) {
  const today = useSelector(selectToday);
  const fellowship = useSelector(selectFellowship);
  const logActivities = useLogActivities();
  const {watch, setValue, submitForm, submitError, isSubmitting} = useSubmitForm({
    defaultValues: {type: 'injection', count: 10, date: initialDate},
    async onSubmit(values) {
      await logActivities(values);
      onDismiss();
    },
  });
  const {type, count, date} = watch();
  const dateError = validateRecordDate(date, fellowship, today);

  return (
    <Sheet
      title="Add several"
      footer={
        <Button
          label={`Add ${formatActivityCount(count, type)}`}
          isDisabled={Boolean(dateError)}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
      onDismiss={onDismiss}>
      <PillGroup
        label="Activity"
        options={listOptions(ACTIVITY_LABELS)}
        value={type}
        onChange={(value) => setValue('type', value)}
      />
      <Stepper
        label="How many"
        value={count}
        maximum={MAX_ACTIVITIES_PER_ENTRY}
        onChange={(value) => setValue('count', value)}
      />
      <DateField
        label="Date"
        value={date}
        error={dateError}
        {...getDateBounds(fellowship, today)}
        onChange={(value) => setValue('date', value)}
      />
      {submitError && <Banner tone="error" message={submitError.message} />}
    </Sheet>
  );
}
