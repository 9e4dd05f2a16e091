import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useApiQuery} from '../../../api/hooks';
import {invalidateQueries} from '../../../api/queryCache';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {RowGroup} from '../../../components/layout/Card';
import {Columns, Stack} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {Section} from '../../../components/layout/Section';
import {QueryContent} from '../../../components/status/QueryContent';
import {SkeletonCard} from '../../../components/status/Skeleton';
import {usePermission} from '../../../session/usePermission';
import {ColumnsSkeleton} from '../ColumnsSkeleton';
import {InviteButton} from '../invitations/InviteButton';
import {InviteSheet} from '../invitations/InviteSheet';
import {SettingRow} from '../settings/SettingRow';
import {SettingsSections} from '../settings/SettingsSections';
import {ProgramBanner} from './ProgramBanner';
import {SetupChecklist} from './SetupChecklist';

const SKELETON = (
  <>
    <SkeletonCard height={56} />
    <ColumnsSkeleton rowCount={3} />
  </>
);

function PeopleSection() {
  const openScreen = useOpenScreen();
  const requestCount = useApiQuery('/program/join-requests').currentData?.items.length;
  const invitationCount = useApiQuery('/program/invitations').currentData?.items.length;
  return (
    <Section title="People">
      <RowGroup>
        <SettingRow
          icon="account-group-outline"
          title="Members"
          subtitle="Roles and fellowship dates"
          onPress={() => openScreen('Members')}
        />
        <SettingRow
          icon="account-clock-outline"
          title="Join requests"
          subtitle="Approve or decline"
          warning={requestCount > 0 && `${requestCount} waiting`}
          onPress={() => openScreen('JoinRequests')}
        />
        <SettingRow
          icon="email-outline"
          title="Invitations"
          subtitle={invitationCount > 0 ? `${invitationCount} not yet accepted` : 'Send, resend or revoke'}
          onPress={() => openScreen('Invitations')}
        />
      </RowGroup>
    </Section>
  );
}

function TrainingSection({program}) {
  const openScreen = useOpenScreen();
  const canToggleFeedback = usePermission('toggle_feedback');
  return (
    <Section title="Training">
      <RowGroup>
        <SettingRow
          icon="bullseye-arrow"
          title="Requirements"
          subtitle={program.requirementsConfirmed ? 'Targets confirmed' : 'Starter targets, not yet confirmed'}
          onPress={() => openScreen('Requirements')}
        />
        <SettingRow
          icon="hospital-building"
          title="Locations"
          subtitle="Where fellows operate"
          onPress={() => openScreen('Locations')}
        />
        {canToggleFeedback && (
          <SettingRow
            icon="message-text-outline"
            title="Case feedback"
            subtitle={program.feedbackEnabled ? 'On' : 'Off'}
            onPress={() => openScreen('FeedbackReview')}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function ProgramScreen() {
  const dispatch = useDispatch();
  const query = useApiQuery('/program/settings');
  const [isInviteOpen, setIsInviteOpen] = useState(false);

  // The banner and the sections have queries of their own.
  function refreshScreen() {
    dispatch(invalidateQueries());
    return query.refetch();
  }

  const inviteButton = <InviteButton onPress={() => setIsInviteOpen(true)} />;
  return (
    <Screen title="Program" width="full" actions={inviteButton} onRefresh={refreshScreen}>
      <QueryContent query={query} skeleton={SKELETON}>
        {(program) => (
          <>
            <ProgramBanner name={program.name} />
            <SetupChecklist />
            <Columns>
              <Stack>
                <PeopleSection />
                <TrainingSection program={program} />
              </Stack>
              <SettingsSections program={program} />
            </Columns>
          </>
        )}
      </QueryContent>
      {isInviteOpen && <InviteSheet onDismiss={() => setIsInviteOpen(false)} />}
    </Screen>
  );
}
