import {Card} from '../../../components/layout/Card';
import {countAnswers, countByLevel} from '../../../domain/feedback/autonomy';
import {formatShare} from '../../../domain/progress/insights';
import {formatCount} from '../../../domain/text/formatting';
import {ZWISCH_LEVEL_LABELS} from '../../../domain/text/labels';
import {BarRow} from './BarRow';

/** A card with each level's share of `answers`, which must not be empty. */
export function LevelDistribution({answers}) {
  const answerCount = countAnswers(answers);
  return (
    <Card title="Levels">
      {countByLevel(answers).map(({level, count}) => (
        <BarRow
          key={level}
          label={ZWISCH_LEVEL_LABELS[level]}
          value={formatShare(count, answerCount)}
          detail={formatCount(count, 'answer')}
          fraction={count / answerCount}
        />
      ))}
    </Card>
  );
}
