import {useState} from 'react';
import {useSelector} from 'react-redux';
import {combineQueries} from '../../api/combineQueries';
import {useApiPages, useApiQuery} from '../../api/hooks';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {DateRangePill, FilterPill} from '../../components/FilterPill';
import {PillScroller} from '../../components/Pill';
import {SkeletonCard, SkeletonRows} from '../../components/Skeleton';
import {DELETED_AUTHOR_NAME, getSurname} from '../../domain/attendingNames';
import {ALL_DATES} from '../../domain/dateRanges';
import {selectToday} from '../../state/deviceSlice';
import {selectAttendings, selectProgram} from '../../sync/accountSelectors';
import {WaitingBadge} from './FeedbackContent';
import {FeedbackRow} from './FeedbackRow';
import {isOpen} from './feedbackSelectors';
import {FeedbackSwitch} from './FeedbackSwitch';
import {FilteredListScreen} from './FilteredListScreen';
import {ReviewSummary} from './ReviewSummary';
import {SummarizedList} from './SummarizedList';

const EMPTY_FILTER = {fellowId: null, attendingId: null, ...ALL_DATES};

const SKELETON = (
  <>
    <SkeletonCard height={160} />
    <SkeletonRows rowCount={3} />
  </>
);

const listPersonOptions = (people) => people.map(({id, name}) => ({value: id, label: name}));

const renderRow = (request) => (
  <FeedbackRow
    request={request}
    personName={request.fellowName}
    detail={request.attendingName ? `Dr. ${getSurname(request.attendingName)}` : DELETED_AUTHOR_NAME}
    badge={isOpen(request) && <WaitingBadge />}
  />
);

function ReviewFilters({filter, fellows, onChange}) {
  const today = useSelector(selectToday);
  const attendings = useSelector((state) => selectAttendings(state, selectProgram(state)?.id));
  const updateFilter = (changes) => onChange({...filter, ...changes});
  return (
    <PillScroller>
      <FilterPill
        label="Fellow"
        options={listPersonOptions(fellows)}
        value={filter.fellowId}
        onChange={(fellowId) => updateFilter({fellowId})}
      />
      <FilterPill
        label="Attending"
        options={listPersonOptions(attendings)}
        value={filter.attendingId}
        onChange={(attendingId) => updateFilter({attendingId})}
      />
      <DateRangePill value={filter} today={today} onChange={updateFilter} />
    </PillScroller>
  );
}

function EmptyReview({isFiltered, onClearFilter}) {
  if (!isFiltered) {
    return (
      <EmptyState
        isCompact
        icon="message-text-outline"
        title="No feedback yet"
        message="Requests and answers from across your program appear here."
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon="magnify"
      title="No feedback matches"
      message="Try another fellow, attending or date range.">
      <Button label="Clear filters" variant="outlined" onPress={onClearFilter} />
    </EmptyState>
  );
}

/** The optional `fellowId` parameter is the initial filter. */
export function FeedbackReviewScreen({route}) {
  const [filter, setFilter] = useState({...EMPTY_FILTER, fellowId: route.params?.fellowId ?? null});
  const fellowsQuery = useApiQuery('/feedback/review/fellows');
  const summaryQuery = useApiQuery('/feedback/review/summary', {query: filter});
  const requestsQuery = useApiPages('/feedback/review', {query: filter});
  const query = combineQueries(summaryQuery, requestsQuery, fellowsQuery);
  const fellows = fellowsQuery.currentData?.items ?? [];

  return (
    <FilteredListScreen
      title="Feedback review"
      width="full"
      query={query}
      skeleton={SKELETON}
      filters={<ReviewFilters filter={filter} fellows={fellows} onChange={setFilter} />}
      isEmpty={!summaryQuery.currentData?.responseCounts.length}
      emptyState={
        <>
          <FeedbackSwitch />
          <EmptyReview isFiltered={Object.values(filter).some(Boolean)} onClearFilter={() => setFilter(EMPTY_FILTER)} />
        </>
      }>
      {([summary]) => (
        <SummarizedList
          summary={
            <>
              <FeedbackSwitch />
              <ReviewSummary summary={summary} fellows={fellows} />
            </>
          }
          items={requestsQuery.items}
          renderRow={renderRow}
          onRefresh={query.refetch}
          onEndReached={requestsQuery.loadNextPage}
        />
      )}
    </FilteredListScreen>
  );
}
