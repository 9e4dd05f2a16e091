import {useSelector} from 'react-redux';
import {DateRangePill, FilterPill, findOptionLabel} from '../../../components/controls/FilterPill';
import {FilterSummary} from '../../../components/controls/FilterSummary';
import {PillScroller} from '../../../components/controls/Pill';
import {ALL_DATES, describeRange} from '../../../domain/calendar/dateRanges';
import {GROUP_LABELS} from '../../../domain/operations/groups';
import {listNamedOptions, listOptions} from '../../../domain/text/labels';
import {selectAttendings, selectProgram} from '../../../sync/accountSelectors';
import {useIsWideLayout} from '../../../theme/theme';

export const EMPTY_FILTER = {fellowId: null, attendingId: null, procedureId: null, group: null, ...ALL_DATES};

/** `onChange` receives the changed fields of `filter`. A phone also names the active pills, which can be off screen. */
export function ReviewFilters({filter, fellows, procedures, today, onChange}) {
  const isWide = useIsWideLayout();
  const attendings = useSelector((state) => selectAttendings(state, selectProgram(state)?.id));
  const menus = [
    {field: 'fellowId', label: 'Fellow', options: listNamedOptions(fellows)},
    {field: 'attendingId', label: 'Attending', options: listNamedOptions(attendings)},
    {field: 'procedureId', label: 'Procedure', options: listNamedOptions(procedures)},
    {field: 'group', label: 'Group', options: listOptions(GROUP_LABELS)},
  ];
  const activeLabels = [
    ...menus.map(({field, options}) => findOptionLabel(options, filter[field])),
    (filter.from || filter.to) && describeRange(filter, today),
  ].filter(Boolean);
  return (
    <>
      <PillScroller>
        {menus.map(({field, ...menu}) => (
          <FilterPill key={field} {...menu} value={filter[field]} onChange={(value) => onChange({[field]: value})} />
        ))}
        {today && <DateRangePill value={filter} today={today} onChange={onChange} />}
      </PillScroller>
      {!isWide && activeLabels.length > 0 && (
        <FilterSummary labels={activeLabels} onClear={() => onChange(EMPTY_FILTER)} />
      )}
    </>
  );
}
