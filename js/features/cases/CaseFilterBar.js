import {StyleSheet} from 'react-native';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {DateRangePill, FilterPill} from '../../components/controls/FilterPill';
import {PillScroller} from '../../components/controls/Pill';
import {SearchField} from '../../components/forms/TextField';
import {Row} from '../../components/layout/Layout';
import {EmptyState} from '../../components/status/EmptyState';
import {EMPTY_CASE_FILTER, isFilterActive} from '../../domain/cases/caseFilter';
import {sortByCaseCount} from '../../domain/progress/logSummary';
import {formatCount} from '../../domain/text/formatting';
import {CASE_ROLE_LABELS, CATEGORY_LABELS, listOptions} from '../../domain/text/labels';
import {useIsNarrowLayout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {SYNC_STATE_LABELS} from '../syncStatus/SyncStateBadge';

/** The search box and filters of a case log. `attendingCounts` are those of the log's LogSummary. */
export function CaseFilterBar({filter, today, attendingCounts, resultCount, hasSyncFilter = false, onChange}) {
  const isNarrow = useIsNarrowLayout();
  const getPillProps = (field) => ({value: filter[field], onChange: (value) => onChange({...filter, [field]: value})});
  const attendingOptions = sortByCaseCount(attendingCounts).map(({key, name}) => ({value: key, label: name}));
  return (
    <>
      <SearchField
        label="Search cases"
        placeholder={isNarrow ? 'Search cases' : 'Procedure, diagnosis, attending or code'}
        value={filter.query}
        onChangeText={(query) => onChange({...filter, query})}
        style={styles.search}
      />
      <PillScroller>
        <DateRangePill value={filter} today={today} onChange={(range) => onChange({...filter, ...range})} />
        <FilterPill label="Role" options={listOptions(CASE_ROLE_LABELS)} {...getPillProps('role')} />
        <FilterPill label="Category" options={listOptions(CATEGORY_LABELS)} {...getPillProps('category')} />
        <FilterPill label="Attending" options={attendingOptions} {...getPillProps('attendingKey')} />
        {hasSyncFilter && (
          <FilterPill label="Sync" options={listOptions(SYNC_STATE_LABELS)} {...getPillProps('syncState')} />
        )}
      </PillScroller>
      {isFilterActive(filter) && (
        <Row spread style={styles.results}>
          <Text role="status" weight="semibold">
            {resultCount === undefined ? 'Searching…' : formatCount(resultCount, 'result')}
          </Text>
          <Button label="Clear" variant="text" onPress={() => onChange(EMPTY_CASE_FILTER)} />
        </Row>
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
  results: {marginTop: -SPACING.sm, marginBottom: -SPACING.md, marginRight: -SPACING.sm},
});
