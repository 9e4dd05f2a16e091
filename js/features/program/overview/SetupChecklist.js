import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useApiQuery} from '../../../api/hooks';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {Text} from '../../../components/content/Text';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {RowGroup} from '../../../components/layout/Card';
import {Row, Stack} from '../../../components/layout/Layout';
import {ListRow} from '../../../components/lists/ListRow';
import {usePermission} from '../../../session/usePermission';
import {SPACING} from '../../../theme/tokens';
import {PasteLocationsSheet} from '../locations/PasteLocationsSheet';

function StepList({stepCount, remainingSteps}) {
  const doneCount = stepCount - remainingSteps.length;
  return (
    <RowGroup>
      <Stack style={styles.header}>
        <Row spread wrap>
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            Set up your program
          </Text>
          <Text variant="caption" weight="semibold" color="primary">
            {doneCount} of {stepCount} done
          </Text>
        </Row>
        <ProgressBar fraction={doneCount / stepCount} />
      </Stack>
      {remainingSteps.map(({key, ...rowProps}) => (
        <ListRow key={key} icon="circle-outline" {...rowProps} />
      ))}
    </RowGroup>
  );
}

/** The remaining setup steps of a new program. It renders nothing once the user can do none of them. */
export function SetupChecklist() {
  const openScreen = useOpenScreen();
  const canEditRequirements = usePermission('edit_requirements');
  const setup = useApiQuery('/program/setup').currentData;
  const [isLocationSheetOpen, setIsLocationSheetOpen] = useState(false);
  const requirementProps = canEditRequirements
    ? {onPress: () => openScreen('Requirements')}
    : {icon: 'account-clock-outline', color: 'textMuted', subtitle: 'Your program director does this'};
  // `key` is a field of GET /program/setup.
  const steps = [
    {key: 'hasLocations', title: 'Add your locations', onPress: () => setIsLocationSheetOpen(true)},
    {key: 'hasConfirmedRequirements', title: 'Confirm requirement targets', ...requirementProps},
    {
      key: 'hasAttendings',
      title: 'Invite your attendings',
      onPress: () => openScreen('InvitePeople', {role: 'attending'}),
    },
    {key: 'hasFellows', title: 'Invite your fellows', onPress: () => openScreen('InvitePeople', {role: 'fellow'})},
  ];
  const remainingSteps = setup ? steps.filter(({key}) => !setup[key]) : [];
  return (
    <>
      {remainingSteps.some(({onPress}) => onPress) && (
        <StepList stepCount={steps.length} remainingSteps={remainingSteps} />
      )}
      {isLocationSheetOpen && <PasteLocationsSheet onDismiss={() => setIsLocationSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({header: {padding: SPACING.lg}, title: {flexShrink: 1}});
