import {useState} from 'react';
import {PillGroup} from '../../components/controls/Pill';
import {DateField} from '../../components/forms/DateField';
import {Field} from '../../components/forms/Field';
import {Columns} from '../../components/layout/Layout';
import {ALL_DATES, isSameRange, validateRange} from '../../domain/calendar/dateRanges';
import {listPeriodPresets} from '../../domain/documents/periods';

const CUSTOM_LABEL = 'Other dates';

/**
 * Lets the user choose one of `fellowships` and a `{from, to}` range. `initial` is `{programId, from, to}`.
 * Returns `{fellowship, range, isValid, periodFields}`, of which the last is an element for the form.
 */
export function usePeriodChoice(fellowships, today, initial = ALL_DATES) {
  const [programId, setProgramId] = useState(initial.programId);
  const [range, setRange] = useState({from: initial.from, to: initial.to});
  const [isCustom, setIsCustom] = useState(false);
  const [unreadableEnds, setUnreadableEnds] = useState({});
  const fellowship = fellowships.find((option) => option.programId === programId) ?? fellowships[0];
  const presets = listPeriodPresets(fellowship, today);
  const preset = isCustom ? undefined : presets.find((option) => isSameRange(option.range, range));
  const errors = validateRange(range, unreadableEnds);

  function choosePeriod(label) {
    setIsCustom(label === CUSTOM_LABEL);
    if (label !== CUSTOM_LABEL) {
      setRange(presets.find((option) => option.label === label).range);
      setUnreadableEnds({});
    }
  }

  function chooseProgram(id) {
    setProgramId(id);
    choosePeriod(presets[0].label);
  }

  const getDateProps = (end) => ({
    value: range[end],
    error: errors[end],
    onChange(date) {
      setIsCustom(true);
      setRange((current) => ({...current, [end]: date}));
    },
    onUnreadableChange: (isUnreadable) => setUnreadableEnds((ends) => ({...ends, [end]: isUnreadable})),
  });

  const programOptions = fellowships.map((option) => ({value: option.programId, label: option.programName}));
  const periodOptions = [...presets.map(({label}) => label), CUSTOM_LABEL].map((label) => ({value: label, label}));
  const periodFields = (
    <>
      {fellowships.length > 1 && (
        <Field label="Program">
          <PillGroup label="Program" options={programOptions} value={fellowship.programId} onChange={chooseProgram} />
        </Field>
      )}
      <Field label="Period">
        <PillGroup
          label="Period"
          options={periodOptions}
          value={preset?.label ?? CUSTOM_LABEL}
          onChange={choosePeriod}
        />
      </Field>
      {!preset && (
        <Columns>
          <DateField label="From" {...getDateProps('from')} />
          <DateField label="To" {...getDateProps('to')} />
        </Columns>
      )}
    </>
  );
  return {fellowship, range, isValid: !errors.from && !errors.to, periodFields};
}
