import {StatTile} from '../../../components/charts/StatTile';
import {Text} from '../../../components/content/Text';
import {Card} from '../../../components/layout/Card';
import {Grid} from '../../../components/layout/Layout';
import {sumBy} from '../../../domain/collections';
import {getResponsePercent, countAnswers} from '../../../domain/feedback/autonomy';
import {DELETED_AUTHOR_NAME} from '../../../domain/text/attendingNames';
import {formatCount, formatNumber} from '../../../domain/text/formatting';
import {BarRow} from '../charts/BarRow';
import {Breakdown} from '../charts/Breakdown';
import {LevelDistribution} from '../charts/LevelDistribution';

function ResponseRates({responseCounts}) {
  return (
    <Card title="Response rate by attending">
      {responseCounts.map((counts) => (
        <BarRow
          key={counts.attendingId}
          label={counts.attendingName ?? DELETED_AUTHOR_NAME}
          value={`${getResponsePercent(counts)}%`}
          detail={`${formatNumber(counts.answeredCount)} of ${formatNumber(counts.answeredCount + counts.pendingCount)}`}
          fraction={getResponsePercent(counts) / 100}
        />
      ))}
    </Card>
  );
}

function Totals({summary: {levelCounts, responseCounts, unroutedCount}}) {
  const sumCounts = (field) => sumBy(responseCounts, (counts) => counts[field]);
  const answerCount = countAnswers(levelCounts);
  const requestCounts = {
    answeredCount: sumCounts('answeredCount'),
    pendingCount: sumCounts('pendingCount') + unroutedCount,
  };
  const unrequestedCount = answerCount - requestCounts.answeredCount;
  const hasRequests = requestCounts.answeredCount + requestCounts.pendingCount > 0;
  const notes = [
    unroutedCount > 0 && `Waiting includes ${formatCount(unroutedCount, 'request')} for you to route.`,
    unrequestedCount > 0 && `The rate leaves out ${formatCount(unrequestedCount, 'answer')} given without a request.`,
  ].filter(Boolean);
  return (
    <>
      <Grid columnCount={3}>
        <StatTile label="Answered" value={formatNumber(answerCount)} />
        <StatTile label="Waiting" value={formatNumber(requestCounts.pendingCount)} />
        <StatTile label="Response rate" value={hasRequests ? `${getResponsePercent(requestCounts)}%` : '–'} />
      </Grid>
      {notes.length > 0 && (
        <Text variant="caption" color="textMuted">
          {notes.join(' ')}
        </Text>
      )}
    </>
  );
}

/** The figures of a GET /feedback/review/summary response. `children` follow the totals. */
export function ReviewSummary({summary, isExpanded, onChangeExpanded, children}) {
  const {levelCounts, responseCounts, ratedFellows} = summary;
  return (
    <>
      <Totals summary={summary} />
      {children}
      {levelCounts.length + responseCounts.length > 0 && (
        <Breakdown title="By level and attending" isExpanded={isExpanded} onChangeExpanded={onChangeExpanded}>
          {levelCounts.length > 0 && (
            <LevelDistribution answers={levelCounts} scope={formatCount(ratedFellows.length, 'fellow')} />
          )}
          {responseCounts.length > 0 && <ResponseRates responseCounts={responseCounts} />}
        </Breakdown>
      )}
    </>
  );
}
