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
import {InviteSheet} from '../invitations/InviteSheet';

// `key` is a field of GET /program/setup. A step opens `screenName`, or an invitation for `role`.
const STEPS = [
  {key: 'hasLocations', title: 'Add your locations', screenName: 'Locations'},
  {key: 'hasConfirmedRequirements', title: 'Confirm requirement targets', screenName: 'Requirements'},
  {key: 'hasAttendings', title: 'Invite your attendings', role: 'attending'},
  {key: 'hasFellows', title: 'Invite your fellows', role: 'fellow'},
];

function StepList({remainingSteps, onStart}) {
  const doneCount = STEPS.length - remainingSteps.length;
  return (
    <RowGroup>
      <Stack style={styles.header}>
        <Row spread wrap>
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            Set up your program
          </Text>
          <Text variant="caption" weight="semibold" color="primary">
            {doneCount} of {STEPS.length} done
          </Text>
        </Row>
        <ProgressBar fraction={doneCount / STEPS.length} />
      </Stack>
      {remainingSteps.map((step) => (
        <ListRow key={step.key} icon="circle-outline" title={step.title} onPress={() => onStart(step)} />
      ))}
    </RowGroup>
  );
}

/** The remaining setup steps of a new program. It renders nothing once they are done, or for anyone but a director. */
export function SetupChecklist() {
  const openScreen = useOpenScreen();
  const canCompleteSetup = usePermission('edit_requirements');
  const setup = useApiQuery('/program/setup', undefined, {skip: !canCompleteSetup}).currentData;
  const [invitedRole, setInvitedRole] = useState(null);
  const remainingSteps = setup ? STEPS.filter(({key}) => !setup[key]) : [];
  const startStep = (step) => (step.role ? setInvitedRole(step.role) : openScreen(step.screenName));
  return (
    <>
      {remainingSteps.length > 0 && <StepList remainingSteps={remainingSteps} onStart={startStep} />}
      {invitedRole && <InviteSheet person={{role: invitedRole}} onDismiss={() => setInvitedRole(null)} />}
    </>
  );
}

const styles = StyleSheet.create({header: {padding: SPACING.lg}, title: {flexShrink: 1}});
