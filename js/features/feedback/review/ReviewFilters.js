import {useSelector} from 'react-redux';
import {DateRangePill, FilterPill} from '../../../components/controls/FilterPill';
import {PillScroller} from '../../../components/controls/Pill';
import {ALL_DATES} from '../../../domain/calendar/dateRanges';
import {GROUP_LABELS} from '../../../domain/operations/groups';
import {listNamedOptions, listOptions} from '../../../domain/text/labels';
import {selectAttendings, selectProgram} from '../../../sync/accountSelectors';

export const EMPTY_FILTER = {fellowId: null, attendingId: null, procedureId: null, group: null, ...ALL_DATES};

/** `onChange` receives the changed fields of `filter`. */
export function ReviewFilters({filter, fellows, procedures, today, onChange}) {
  const attendings = useSelector((state) => selectAttendings(state, selectProgram(state)?.id));
  const renderPill = (field, label, options) => (
    <FilterPill
      label={label}
      options={options}
      value={filter[field]}
      onChange={(value) => onChange({[field]: value})}
    />
  );
  return (
    <PillScroller>
      {renderPill('fellowId', 'Fellow', listNamedOptions(fellows))}
      {renderPill('group', 'Group', listOptions(GROUP_LABELS))}
      {renderPill('attendingId', 'Attending', listNamedOptions(attendings))}
      {renderPill('procedureId', 'Procedure', listNamedOptions(procedures))}
      {today && <DateRangePill value={filter} today={today} onChange={onChange} />}
    </PillScroller>
  );
}
