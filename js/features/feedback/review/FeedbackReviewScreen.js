import {useState} from 'react';
import {useSelector} from 'react-redux';
import {combineQueries} from '../../../api/combineQueries';
import {useApiPages, useApiQuery} from '../../../api/hooks';
import {DateRangePill, FilterPill} from '../../../components/controls/FilterPill';
import {PillScroller} from '../../../components/controls/Pill';
import {Screen} from '../../../components/layout/Screen';
import {PagedDayList} from '../../../components/lists/PagedDayList';
import {EmptyState} from '../../../components/status/EmptyState';
import {ALL_DATES} from '../../../domain/calendar/dateRanges';
import {getSurgeryDate} from '../../../domain/cases/caseFields';
import {DELETED_AUTHOR_NAME, getSurname} from '../../../domain/text/attendingNames';
import {selectAttendings, selectProgram} from '../../../sync/accountSelectors';
import {WaitingBadge} from '../FeedbackContent';
import {FeedbackRow} from '../FeedbackRow';
import {isOpen} from '../fellow/feedbackSelectors';
import {NoMatchingFeedback} from '../NoMatchingFeedback';
import {FeedbackSwitch} from './FeedbackSwitch';
import {ReviewSummary} from './ReviewSummary';

const EMPTY_FILTER = {fellowId: null, attendingId: null, ...ALL_DATES};

const listPersonOptions = (people) => people.map(({id, name}) => ({value: id, label: name}));

const renderRow = (request) => (
  <FeedbackRow
    request={request}
    personName={request.fellowName}
    detail={request.attendingName ? `Dr. ${getSurname(request.attendingName)}` : DELETED_AUTHOR_NAME}
    badge={isOpen(request) && <WaitingBadge />}
  />
);

function ReviewFilters({filter, fellows, today, onChange}) {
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
      {today && <DateRangePill value={filter} today={today} onChange={updateFilter} />}
    </PillScroller>
  );
}

function NoFeedback() {
  return (
    <EmptyState
      icon="message-text-outline"
      title="No feedback yet"
      message="Requests and answers from across your program appear here."
    />
  );
}

export function FeedbackReviewScreen() {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSummaryExpanded, setIsSummaryExpanded] = useState(false);
  const dateQuery = useApiQuery('/oversight/date');
  const fellowsQuery = useApiQuery('/feedback/review/fellows');
  const summaryQuery = useApiQuery('/feedback/review/summary', {query: filter});
  const requestsQuery = useApiPages('/feedback/review', {query: filter});
  const today = dateQuery.currentData?.today;
  const fellows = fellowsQuery.currentData?.items ?? [];

  return (
    <Screen title="Feedback review" width="full" isScrollable={false}>
      <ReviewFilters filter={filter} fellows={fellows} today={today} onChange={setFilter} />
      <PagedDayList
        // A new filter gets a new list, which starts at its top.
        key={JSON.stringify(filter)}
        listQuery={requestsQuery}
        query={combineQueries(summaryQuery, requestsQuery, fellowsQuery, dateQuery)}
        today={today}
        getDate={getSurgeryDate}
        renderRow={renderRow}
        renderSummary={([summary]) => (
          <>
            <FeedbackSwitch />
            {summary.responseCounts.length > 0 && (
              <ReviewSummary
                summary={summary}
                fellows={fellows}
                isExpanded={isSummaryExpanded}
                onChangeExpanded={setIsSummaryExpanded}
              />
            )}
          </>
        )}
        emptyState={
          <>
            <FeedbackSwitch />
            {Object.values(filter).some(Boolean) ? (
              <NoMatchingFeedback
                message="Try another fellow, attending or date range."
                onClearFilters={() => setFilter(EMPTY_FILTER)}
              />
            ) : (
              <NoFeedback />
            )}
          </>
        }
      />
    </Screen>
  );
}
