import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Text} from '../../../components/content/Text';
import {Button} from '../../../components/controls/Button';
import {DateRangePill, FilterPill, findOptionLabel} from '../../../components/controls/FilterPill';
import {PillScroller} from '../../../components/controls/Pill';
import {Row} from '../../../components/layout/Layout';
import {ALL_DATES, describeRange} from '../../../domain/calendar/dateRanges';
import {GROUP_LABELS} from '../../../domain/operations/groups';
import {joinDetails} from '../../../domain/text/formatting';
import {listNamedOptions, listOptions} from '../../../domain/text/labels';
import {selectAttendings, selectProgram} from '../../../sync/accountSelectors';
import {useIsWideLayout} from '../../../theme/theme';
import {SPACING} from '../../../theme/tokens';

export const EMPTY_FILTER = {fellowId: null, attendingId: null, procedureId: null, group: null, ...ALL_DATES};

/** An active pill can be beyond the edge of a phone, so this line names them all. */
function FilterSummary({labels, onClear}) {
  return (
    <Row style={styles.summary}>
      <Text variant="caption" color="textMuted" style={styles.labels}>
        {joinDetails(...labels)}
      </Text>
      <Button label="Clear" variant="text" onPress={onClear} />
    </Row>
  );
}

/** `onChange` receives the changed fields of `filter`. */
export function ReviewFilters({filter, fellows, procedures, today, onChange}) {
  const isWide = useIsWideLayout();
  const attendings = useSelector((state) => selectAttendings(state, selectProgram(state)?.id));
  const menus = [
    {field: 'fellowId', label: 'Fellow', options: listNamedOptions(fellows)},
    {field: 'group', label: 'Group', options: listOptions(GROUP_LABELS)},
    {field: 'attendingId', label: 'Attending', options: listNamedOptions(attendings)},
    {field: 'procedureId', label: 'Procedure', options: listNamedOptions(procedures)},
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

const styles = StyleSheet.create({
  summary: {marginVertical: -SPACING.sm, marginRight: -SPACING.sm},
  labels: {flex: 1},
});
