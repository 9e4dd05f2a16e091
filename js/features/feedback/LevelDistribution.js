import {Card} from '../../components/Card';
import {countAnswers, countByLevel} from '../../domain/autonomy';
import {formatCount} from '../../domain/formatting';
import {formatShare} from '../../domain/insights';
import {ZWISCH_LEVEL_LABELS} from '../../domain/labels';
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
