import {combineQueries} from '../../../api/combineQueries';
import {useApiQuery} from '../../../api/hooks';
import {Button} from '../../../components/controls/Button';
import {PillGroup} from '../../../components/controls/Pill';
import {Field} from '../../../components/forms/Field';
import {useDiscardGuard} from '../../../components/forms/useDiscardGuard';
import {Card, RowGroup} from '../../../components/layout/Card';
import {Columns, Row, Stack} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {Section} from '../../../components/layout/Section';
import {Banner} from '../../../components/status/Banner';
import {EmptyState} from '../../../components/status/EmptyState';
import {QueryContent} from '../../../components/status/QueryContent';
import {isFacultyRole} from '../../../domain/account/memberRoles';
import {validatePasteLength} from '../../../domain/setup/pastedText';
import {formatCount, joinDetails} from '../../../domain/text/formatting';
import {usePermission} from '../../../session/usePermission';
import {useIsWideLayout} from '../../../theme/theme';
import {NON_DIRECTOR_ROLE_OPTIONS} from '../members/roleAssignment';
import {PasteField} from '../PasteField';
import {RosterRow} from './RosterRow';
import {useRosterForm} from './useRosterForm';

const DEFAULT_ROLE_LABEL = 'Role for people without one';

function RosterReview({roster}) {
  const canConfirmFaculty = usePermission('link_attendings');
  const hasFaculty = roster.rows.some(({status, invitation}) => status === 'ready' && isFacultyRole(invitation.role));
  if (roster.rows.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon="account-group-outline"
          title="Everyone appears here"
          message="Check each name and role. Nothing goes out until you send."
        />
      </Card>
    );
  }
  return (
    <>
      {roster.needsDefaultRole && (
        <Field label={DEFAULT_ROLE_LABEL}>
          <PillGroup
            label={DEFAULT_ROLE_LABEL}
            options={NON_DIRECTOR_ROLE_OPTIONS}
            value={roster.defaultRole}
            onChange={roster.setDefaultRole}
          />
        </Field>
      )}
      <RowGroup>
        {roster.rows.map((row, index) => (
          <RosterRow key={index} row={row} onEdit={roster.editInvitation} />
        ))}
      </RowGroup>
      {hasFaculty && !canConfirmFaculty && (
        <Banner message="The program director confirms these attendings before any case or request goes to them." />
      )}
    </>
  );
}

function SendNotice({roster: {form, readyCount, blockedCount}}) {
  if (form.submitError) {
    return <Banner tone="error" message={form.submitError.message} />;
  }
  const message = `${formatCount(blockedCount, 'entry isn’t', 'entries aren’t')} ready to send.`;
  return readyCount > 0 && blockedCount > 0 && <Banner tone="warning" message={message} />;
}

function SendControls({roster}) {
  const {form, readyCount} = roster;
  const isWide = useIsWideLayout();
  const notice = <SendNotice roster={roster} />;
  const button = (
    <Button
      label={readyCount > 0 ? `Send ${formatCount(readyCount, 'invitation')}` : 'Send invitations'}
      isDisabled={readyCount === 0}
      isLoading={form.isSubmitting}
      onPress={form.submitForm}
    />
  );
  return isWide ? (
    <Row fill gap="lg">
      <Stack fill>{notice}</Stack>
      {button}
    </Row>
  ) : (
    <Stack fill gap="sm">
      {notice}
      {button}
    </Stack>
  );
}

/** `route.params.role` is the role of the people whose line names none. */
export function RosterScreen({navigation, route}) {
  const isWide = useIsWideLayout();
  const query = combineQueries(
    useApiQuery('/program/members'),
    useApiQuery('/program/invitations'),
    useApiQuery('/program/claimable-attendings'),
  );
  const [members, invitations, attendings] = query.currentData ?? [];
  const roster = useRosterForm({
    directory: {
      members: members?.items ?? [],
      invitations: invitations?.items ?? [],
      identifiedAttendings: attendings?.identifiedAttendings ?? [],
    },
    initialRole: NON_DIRECTOR_ROLE_OPTIONS.find(({value}) => value === route.params?.role)?.value ?? null,
    onComplete: () => leaveScreen(navigation.goBack),
  });
  const hasUnsentRows = roster.readyCount + roster.blockedCount > 0;
  const {discardSheet, leaveScreen} = useDiscardGuard(
    hasUnsentRows,
    'The people who are still on this list won’t be invited.',
  );

  return (
    <Screen title="Invite people" width="full" footer={query.currentData && <SendControls roster={roster} />}>
      <Columns>
        <Section title="Paste your roster">
          <PasteField
            isTall={isWide}
            accessibilityLabel="Roster"
            placeholder={'Jo Kim, jo@hospital.org, Fellow\nSam Lee <sam@hospital.org>'}
            hint="Copy rows from a spreadsheet, or the To line of an email. Roles and fellowship dates are read if they’re there."
            error={validatePasteLength(roster.text)}
            autoCapitalize="none"
            value={roster.text}
            onChangeText={roster.changeText}
          />
        </Section>
        <Section title={joinDetails('Review', roster.rows.length > 0 && roster.rows.length)}>
          <QueryContent isErrorCompact query={query}>
            {() => <RosterReview roster={roster} />}
          </QueryContent>
        </Section>
      </Columns>
      {discardSheet}
    </Screen>
  );
}
