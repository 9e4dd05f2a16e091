import {Text} from '../../../components/content/Text';
import {Card} from '../../../components/layout/Card';
import {countAnswers, countByLevel} from '../../../domain/feedback/autonomy';
import {formatShare} from '../../../domain/progress/insights';
import {formatCount, joinDetails} from '../../../domain/text/formatting';
import {ZWISCH_LEVEL_LABELS} from '../../../domain/text/labels';
import {BarRow} from './BarRow';

/** A card with each level's share of `answers`, which must not be empty. `scope` says whose they are. */
export function LevelDistribution({answers, scope}) {
  const answerCount = countAnswers(answers);
  const total = (
    <Text variant="caption" color="textMuted">
      {joinDetails(scope, formatCount(answerCount, 'answer'))}
    </Text>
  );
  return (
    <Card title="Levels" action={total}>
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
