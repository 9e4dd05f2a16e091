import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useApiQuery} from '../../api/hooks';
import {invalidateQueries} from '../../api/queryCache';
import {RowGroup} from '../../components/Card';
import {Columns, Stack} from '../../components/Layout';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SkeletonCard, SkeletonRows} from '../../components/Skeleton';
import {useOpenScreen} from '../../components/useOpenScreen';
import {usePermission} from '../../session/usePermission';
import {HeaderAction} from './HeaderAction';
import {HubRow} from './HubRow';
import {InviteSheet} from './InviteSheet';
import {ProgramBanner} from './ProgramBanner';
import {SettingsSections} from './SettingsSections';
import {SetupChecklist} from './SetupChecklist';

const SKELETON = (
  <>
    <SkeletonCard height={56} />
    <Columns>
      <SkeletonRows rowCount={3} />
      <SkeletonRows rowCount={3} />
    </Columns>
  </>
);

function PeopleSection() {
  const openScreen = useOpenScreen();
  const requestCount = useApiQuery('/program/join-requests').currentData?.items.length;
  const invitationCount = useApiQuery('/program/invitations').currentData?.items.length;
  return (
    <Section title="People">
      <RowGroup>
        <HubRow
          icon="account-group-outline"
          title="Members"
          subtitle="Roles and fellowship dates"
          onPress={() => openScreen('Members')}
        />
        <HubRow
          icon="account-clock-outline"
          title="Join requests"
          subtitle="Approve or decline"
          warning={requestCount > 0 && `${requestCount} waiting`}
          onPress={() => openScreen('JoinRequests')}
        />
        <HubRow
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
        <HubRow
          icon="bullseye-arrow"
          title="Requirements"
          subtitle={program.requirementsConfirmed ? 'Targets confirmed' : 'Starter targets, not yet confirmed'}
          onPress={() => openScreen('Requirements')}
        />
        <HubRow
          icon="hospital-building"
          title="Locations"
          subtitle="Where fellows operate"
          onPress={() => openScreen('Locations')}
        />
        {canToggleFeedback && (
          <HubRow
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
  const [sheet, setSheet] = useState(null);
  const openSheet = (Component) => setSheet({Component});

  // The banner and the sections have queries of their own.
  function refreshScreen() {
    dispatch(invalidateQueries());
    return query.refetch();
  }

  const inviteButton = (
    <HeaderAction label="Invite" icon="account-plus-outline" onPress={() => openSheet(InviteSheet)} />
  );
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
              <SettingsSections program={program} onOpenSheet={openSheet} />
            </Columns>
          </>
        )}
      </QueryContent>
      {sheet && <sheet.Component program={query.currentData} onDismiss={() => setSheet(null)} />}
    </Screen>
  );
}
