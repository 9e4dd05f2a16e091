import {Text} from '../../components/content/Text';
import {Stack} from '../../components/layout/Layout';
import {StarterTargetsNotice} from '../stats/RequirementsCard';

export function PaceNotice({fellowship}) {
  return (
    <Stack gap="none">
      <Text variant="caption" color="textMuted">
        Pace uses the primary count
      </Text>
      <StarterTargetsNotice fellowship={fellowship} />
    </Stack>
  );
}
