import {memo, useCallback, useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {DateRangePill, FilterPill, findOptionLabel} from '../../components/controls/FilterPill';
import {FilterSummary} from '../../components/controls/FilterSummary';
import {PillScroller} from '../../components/controls/Pill';
import {SearchField} from '../../components/forms/TextField';
import {EmptyState} from '../../components/status/EmptyState';
import {describeRange} from '../../domain/calendar/dateRanges';
import {EMPTY_CASE_FILTER, isFilterActive} from '../../domain/cases/caseFilter';
import {formatCount} from '../../domain/text/formatting';
import {useIsNarrowLayout} from '../../theme/layout';
import {useIsWideLayout} from '../../theme/theme';

// The further pills start beyond the edge of a phone, and mount in the background.
const INITIAL_PILL_COUNT = 5;

/** On a phone the line scrolls, so the active pills are at its start. `choices` are a filter without its query. */
const FilterPills = memo(({menus, today, onChange, ...choices}) => {
  const isWide = useIsWideLayout();
  const maxPillCount = useDeferredValue(Infinity, isWide ? Infinity : INITIAL_PILL_COUNT);
  const isActive = ({key}) => (key === 'dates' ? Boolean(choices.from || choices.to) : choices[key] !== null);
  const pills = [
    <DateRangePill key="dates" value={choices} today={today} onChange={onChange} />,
    ...menus
      .filter(({field, isLinkOnly}) => !isLinkOnly || choices[field] !== null)
      .map(({field, label, options}) => (
        <FilterPill
          key={field}
          label={label}
          options={options}
          value={choices[field]}
          onChange={(value) => onChange({[field]: value})}
        />
      )),
  ];
  const leadingPills = isWide ? [] : pills.filter(isActive);
  return (
    <PillScroller resetKey={leadingPills.map(({key}) => key).join()}>
      {[...leadingPills, ...pills.filter((pill) => !leadingPills.includes(pill))].slice(0, maxPillCount)}
    </PillScroller>
  );
});

function listChoiceLabels(filter, menus, today) {
  const labels = menus.map(({field, options}) => findOptionLabel(options, filter[field]));
  return [(filter.from || filter.to) && describeRange(filter, today), ...labels].filter(Boolean);
}

/**
 * The search box and filters of a case log. `menus` come from filterMenus.js.
 * `onChange` receives a function from the current filter to the next, like a state setter.
 */
export function CaseFilterBar({filter, today, menus, resultCount, queryError, hasPills = true, onChange}) {
  const isNarrow = useIsNarrowLayout();
  const {query, ...choices} = filter;
  const choiceLabels = listChoiceLabels(filter, menus, today);
  // Two active pills can be wider than a phone, so the summary then names them all.
  const hasHiddenChoices = !useIsWideLayout() && choiceLabels.length > 1;
  const applyChanges = useCallback((changes) => onChange((current) => ({...current, ...changes})), [onChange]);
  return (
    <>
      <SearchField
        label="Search cases"
        placeholder={isNarrow ? 'Search cases' : 'Procedure, diagnosis, attending or code'}
        value={query}
        error={queryError}
        onChangeText={(text) => applyChanges({query: text})}
        style={styles.search}
      />
      {hasPills && <FilterPills {...choices} menus={menus} today={today} onChange={applyChanges} />}
      {isFilterActive(filter) && !queryError && (
        <FilterSummary
          status={resultCount === undefined ? 'Searching…' : formatCount(resultCount, 'result')}
          labels={hasHiddenChoices ? choiceLabels : []}
          onClear={() => applyChanges(EMPTY_CASE_FILTER)}
        />
      )}
    </>
  );
}

export function NoMatchingCases() {
  return (
    <EmptyState isCompact icon="magnify" title="No matching cases" message="Try another word, or clear the filters." />
  );
}

const styles = StyleSheet.create({
  search: {fontSize: 15},
});
