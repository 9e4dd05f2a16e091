import {useCallback, useState} from 'react';
import {combineQueries} from '../../../api/combineQueries';
import {useApiPages, useApiQuery} from '../../../api/hooks';
import {Button} from '../../../components/controls/Button';
import {Screen} from '../../../components/layout/Screen';
import {PagedDayList} from '../../../components/lists/PagedDayList';
import {EmptyState} from '../../../components/status/EmptyState';
import {getSurgeryDate} from '../../../domain/cases/caseFields';
import {buildFeedbackCsv} from '../../../domain/feedback/feedbackCsv';
import {isOpen} from '../../../domain/feedback/requests';
import {DELETED_AUTHOR_NAME} from '../../../domain/text/attendingNames';
import {ExportButton} from '../../exports/ExportButton';
import {useServerExport} from '../../exports/useServerExport';
import {DeliveryBadge, WaitingBadge} from '../FeedbackContent';
import {FeedbackRow} from '../FeedbackRow';
import {RecipientSheet} from '../routing/RecipientSheet';
import {FeedbackSwitch} from './FeedbackSwitch';
import {FellowAutonomy, PlottedFellowSheet} from './FellowAutonomy';
import {EMPTY_FILTER, ReviewFilters} from './ReviewFilters';
import {ReviewSummary} from './ReviewSummary';

const shareFeedbackCsv =
  (filter, today) =>
  async (_dispatch, _getState, {apiClient, services}) => {
    const {items} = await apiClient.sendRequest('GET', '/feedback/review/export', {params: {query: filter}});
    const content = buildFeedbackCsv(items);
    await services.files.shareFile({fileName: `plana-feedback-${today}.csv`, mimeType: 'text/csv', content});
  };

function ReviewRow({request, onRoute}) {
  const attendingName = request.attendingName ?? (isOpen(request) ? null : DELETED_AUTHOR_NAME);
  const badge =
    request.status === 'unrouted' ? <WaitingBadge label="Needs routing" /> : <DeliveryBadge request={request} />;
  const routingProps = isOpen(request) && {badge, onPress: () => onRoute(request)};
  return (
    <FeedbackRow
      request={request}
      personName={request.fellowName}
      detail={attendingName && `With ${attendingName}`}
      {...routingProps}
    />
  );
}

function NoFeedback({hasFilter, onClearFilters}) {
  return hasFilter ? (
    <EmptyState
      isCompact
      icon="magnify"
      title="No feedback matches"
      message="Try another fellow, attending, procedure or date range.">
      <Button label="Clear filters" variant="outlined" onPress={onClearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="message-text-outline"
      title="No feedback yet"
      message="Requests and answers from across your program appear here."
    />
  );
}

export function FeedbackReviewScreen() {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  // The summary remounts when a tablet rotates, so its state is here.
  const [isSummaryExpanded, setIsSummaryExpanded] = useState(false);
  const [plottedFellowId, setPlottedFellowId] = useState(null);
  const [isFellowSheetOpen, setIsFellowSheetOpen] = useState(false);
  const [routedRequest, setRoutedRequest] = useState(null);
  const dateQuery = useApiQuery('/oversight/date');
  const fellowsQuery = useApiQuery('/feedback/review/fellows');
  const proceduresQuery = useApiQuery('/feedback/review/procedures');
  const summaryQuery = useApiQuery('/feedback/review/summary', {query: filter});
  const requestsQuery = useApiPages('/feedback/review', {query: filter});
  const today = dateQuery.currentData?.today;
  const [runExport, isExporting] = useServerExport();
  const renderRow = useCallback((request) => <ReviewRow request={request} onRoute={setRoutedRequest} />, []);
  const updateFilter = (changes) => setFilter({...filter, ...changes});

  const renderSummary = ([summary]) => (
    <>
      <FeedbackSwitch />
      <ReviewSummary summary={summary} isExpanded={isSummaryExpanded} onChangeExpanded={setIsSummaryExpanded}>
        {summary.ratedFellows.length > 0 && (
          <FellowAutonomy
            fellows={summary.ratedFellows}
            chosenId={plottedFellowId}
            filter={filter}
            onPressChange={() => setIsFellowSheetOpen(true)}
            onChangeFilter={updateFilter}
          />
        )}
      </ReviewSummary>
    </>
  );
  const exportButton = today && requestsQuery.items.length > 0 && (
    <ExportButton
      label="Export CSV"
      isExporting={isExporting}
      onPress={() => runExport(shareFeedbackCsv(filter, today))}
    />
  );

  return (
    <Screen title="Feedback review" actions={exportButton} width="full" isScrollable={false}>
      <ReviewFilters
        filter={filter}
        fellows={fellowsQuery.currentData?.items}
        procedures={proceduresQuery.currentData?.items}
        today={today}
        onChange={updateFilter}
      />
      <PagedDayList
        // A new filter gets a new list, which starts at its top.
        key={JSON.stringify(filter)}
        listQuery={requestsQuery}
        query={combineQueries(summaryQuery, requestsQuery, fellowsQuery, proceduresQuery, dateQuery)}
        today={today}
        getDate={getSurgeryDate}
        renderRow={renderRow}
        renderSummary={renderSummary}
        emptyState={
          <>
            <FeedbackSwitch />
            <NoFeedback
              hasFilter={Object.values(filter).some(Boolean)}
              onClearFilters={() => setFilter(EMPTY_FILTER)}
            />
          </>
        }
      />
      {isFellowSheetOpen && (
        <PlottedFellowSheet
          fellows={summaryQuery.currentData?.ratedFellows}
          chosenId={plottedFellowId}
          onSelect={setPlottedFellowId}
          onDismiss={() => setIsFellowSheetOpen(false)}
        />
      )}
      {routedRequest && (
        <RecipientSheet request={routedRequest} today={today} onDismiss={() => setRoutedRequest(null)} />
      )}
    </Screen>
  );
}
