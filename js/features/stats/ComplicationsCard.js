import {memo} from 'react';
import {useSelector} from 'react-redux';
import {Text} from '../../components/content/Text';
import {Card} from '../../components/layout/Card';
import {Stack} from '../../components/layout/Layout';
import {Badge} from '../../components/status/Badge';
import {ANY_COMPLICATION} from '../../domain/cases/caseFilter';
import {formatNumber} from '../../domain/text/formatting';
import {selectComplications} from '../../sync/figureSelectors';
import {GroupRow} from './GroupRow';

const describeKinds = (kinds) => kinds.map(({label, count}) => (count > 1 ? `${label} ×${count}` : label)).join(', ');

/** The signed-in fellow's complications by group. No other user's device has them. */
export const ComplicationsCard = memo(({onOpenCases}) => {
  const groups = useSelector(selectComplications);
  return (
    <Card title="Complications" action={<Badge tone="neutral" icon="lock-outline" label="Only you" />}>
      <Stack gap="sm">
        {groups.map((group) => (
          <GroupRow
            key={group.key}
            group={group}
            count={group.affectedCount}
            total={group.caseCount}
            label={`Complications in ${group.name}: ${group.affectedCount} of ${formatNumber(group.caseCount)}. ${describeKinds(group.kinds)}`}
            onPress={() => onOpenCases({group: group.key, complicationKey: ANY_COMPLICATION})}>
            <Text variant="caption" color="textMuted">
              {describeKinds(group.kinds)}
            </Text>
          </GroupRow>
        ))}
        {groups.length === 0 && (
          <Text color="textMuted">None recorded. Any that you add to a case appear here by group.</Text>
        )}
      </Stack>
    </Card>
  );
});
