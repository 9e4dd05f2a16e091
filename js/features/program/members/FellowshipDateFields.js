import {useController} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {PillGroup} from '../../../components/controls/Pill';
import {DateField} from '../../../components/forms/DateField';
import {Field} from '../../../components/forms/Field';
import {Columns} from '../../../components/layout/Layout';
import {EARLIEST_DATE} from '../../../domain/calendar/dateRanges';
import {getFellowshipClasses} from '../../../domain/progress/fellowshipClasses';
import {selectToday} from '../../../state/deviceSlice';

const START_RULES = {
  required: 'Choose a start date.',
  validate: (start) => start >= EARLIEST_DATE || 'Check the year.',
  deps: 'fellowshipEnd',
};
const END_RULES = {
  required: 'Choose an end date.',
  validate: (end, {fellowshipStart}) => end > (fellowshipStart ?? '') || 'The end date must be after the start date.',
};

export function FellowshipDateFields({control}) {
  const start = useController({control, name: 'fellowshipStart', rules: START_RULES});
  const end = useController({control, name: 'fellowshipEnd', rules: END_RULES});
  const classes = Object.values(getFellowshipClasses(useSelector(selectToday)));

  function selectClass(index) {
    start.field.onChange(classes[index].start);
    end.field.onChange(classes[index].end);
  }

  const renderDateField = (label, {field, fieldState}) => (
    <DateField label={label} value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
  );

  return (
    <>
      <Field label="Class">
        <PillGroup
          label="Class"
          options={classes.map(({label}, index) => ({value: index, label}))}
          value={classes.findIndex((dates) => dates.start === start.field.value && dates.end === end.field.value)}
          onChange={selectClass}
        />
      </Field>
      <Columns>
        {renderDateField('Fellowship start', start)}
        {renderDateField('Fellowship end', end)}
      </Columns>
    </>
  );
}
