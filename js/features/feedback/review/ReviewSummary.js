import {StatTile} from '../../../components/charts/StatTile';
import {Card} from '../../../components/layout/Card';
import {Grid} from '../../../components/layout/Layout';
import {groupItems} from '../../../domain/collections';
import {
  computeResponsePercent,
  countAnswers,
  getNearestLevel,
  summarizeAnswers,
  ZWISCH_LEVELS,
} from '../../../domain/feedback/autonomy';
import {DELETED_AUTHOR_NAME} from '../../../domain/text/attendingNames';
import {formatCount, formatNumber} from '../../../domain/text/formatting';
import {ZWISCH_LEVEL_LABELS} from '../../../domain/text/labels';
import {AutonomyChart} from '../charts/AutonomyChart';
import {BarRow} from '../charts/BarRow';
import {Breakdown} from '../charts/Breakdown';
import {LevelDistribution} from '../charts/LevelDistribution';

function FellowLevels({levelCounts, fellows}) {
  const countsByFellowId = groupItems(levelCounts, (levelCount) => levelCount.fellowId);
  const rows = fellows
    .filter(({id}) => countsByFellowId.has(id))
    .map((fellow) => ({...fellow, ...summarizeAnswers(countsByFellowId.get(fellow.id))}));
  return (
    <Card title="Average level by fellow">
      {rows.map(({id, name, meanScore, answerCount}) => (
        <BarRow
          key={id}
          label={name}
          value={ZWISCH_LEVEL_LABELS[getNearestLevel(meanScore)]}
          detail={formatCount(answerCount, 'answer')}
          fraction={meanScore / ZWISCH_LEVELS.length}
        />
      ))}
    </Card>
  );
}

function ResponseRates({responseCounts}) {
  return (
    <Card title="Response rate by attending">
      {responseCounts.map((counts) => (
        <BarRow
          key={counts.attendingId}
          label={counts.attendingName ?? DELETED_AUTHOR_NAME}
          value={`${computeResponsePercent(counts)}%`}
          detail={`${formatNumber(counts.answeredCount)} of ${formatNumber(counts.answeredCount + counts.pendingCount)}`}
          fraction={computeResponsePercent(counts) / 100}
        />
      ))}
    </Card>
  );
}

/** The figures of a GET /feedback/review/summary response that counts at least one request. */
export function ReviewSummary({summary: {levelCounts, responseCounts}, fellows, isExpanded, onChangeExpanded}) {
  const answeredCount = countAnswers(levelCounts);
  const pendingCount = responseCounts.reduce((sum, counts) => sum + counts.pendingCount, 0);
  return (
    <>
      <Grid columnCount={3}>
        <StatTile label="Answered" value={formatNumber(answeredCount)} />
        <StatTile label="Waiting" value={formatNumber(pendingCount)} />
        <StatTile label="Response rate" value={`${computeResponsePercent({answeredCount, pendingCount})}%`} />
      </Grid>
      {answeredCount > 0 && <AutonomyChart answers={levelCounts} />}
      <Breakdown title="By level, fellow and attending" isExpanded={isExpanded} onChangeExpanded={onChangeExpanded}>
        {answeredCount > 0 && (
          <>
            <LevelDistribution answers={levelCounts} />
            <FellowLevels levelCounts={levelCounts} fellows={fellows} />
          </>
        )}
        <ResponseRates responseCounts={responseCounts} />
      </Breakdown>
    </>
  );
}
