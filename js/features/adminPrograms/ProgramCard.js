import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useApiMutation} from '../../api/hooks';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Row, Stack} from '../../components/Layout';
import {Text} from '../../components/Text';
import {Avatar} from '../../components/Thumbnail';
import {toCalendarDate} from '../../domain/dates';
import {formatCount, formatDate, joinDetails} from '../../domain/formatting';
import {formatTimeZone} from '../../domain/timeZones';
import {DirectorInvitationSheet} from './DirectorInvitationSheet';

function getBadgeProps({needsDirector, invitation}) {
  if (!needsDirector) {
    return {label: 'Active', tone: 'success'};
  }
  if (!invitation) {
    return {label: 'Needs a director', tone: 'error'};
  }
  return invitation.isExpired
    ? {label: 'Invitation expired', tone: 'error'}
    : {label: 'Director invited', tone: 'warning'};
}

function DirectorRow({name, details}) {
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Stack fill gap="none">
        <Text weight="semibold">{name}</Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </Stack>
    </Row>
  );
}

function InvitedDirector({program, onResend}) {
  const [revokeInvitation] = useApiMutation('DELETE', '/admin/programs/{programId}/director-invitation');
  const [isRevokeOpen, setIsRevokeOpen] = useState(false);
  const {facultyName, email, expiresAt, isExpired} = program.invitation;
  const expiry = `${isExpired ? 'Expired' : 'Expires'} ${formatDate(toCalendarDate(expiresAt))}`;
  return (
    <>
      <DirectorRow name={facultyName} details={joinDetails(email, expiry)} />
      <Row wrap>
        <Button
          isCompact
          label="Resend or change"
          accessibilityLabel={`Resend or change the invitation to ${program.name}`}
          variant="subtle"
          onPress={onResend}
        />
        <Button
          label="Revoke"
          accessibilityLabel={`Revoke the invitation to ${program.name}`}
          variant="text"
          onPress={() => setIsRevokeOpen(true)}
        />
      </Row>
      {isRevokeOpen && (
        <ConfirmSheet
          title="Revoke this invitation?"
          message={`The code sent to ${email} will stop working.`}
          confirmLabel="Revoke invitation"
          isDestructive
          onConfirm={() => revokeInvitation({params: {path: {programId: program.id}}})}
          onDismiss={() => setIsRevokeOpen(false)}
        />
      )}
    </>
  );
}

/** @param {{program: import('../../api/types').Schemas['AdminProgram']}} props */
export function ProgramCard({program}) {
  const [isInvitationOpen, setIsInvitationOpen] = useState(false);
  const inviteLabel = program.memberCount > 0 ? 'Invite a successor' : 'Invite a director';
  return (
    <Card style={styles.card}>
      <Stack gap="xs">
        <Text variant="heading" role="heading" aria-level={2}>
          {program.name}
        </Text>
        <Row spread wrap>
          <Text variant="caption" color="textMuted">
            {joinDetails(formatCount(program.memberCount, 'member'), formatTimeZone(program.timeZone))}
          </Text>
          <Badge {...getBadgeProps(program)} />
        </Row>
      </Stack>
      {program.directors.map(({name, email}) => (
        <DirectorRow key={email} name={name} details={joinDetails('Director', email)} />
      ))}
      {program.invitation && <InvitedDirector program={program} onResend={() => setIsInvitationOpen(true)} />}
      {program.needsDirector && !program.invitation && (
        <Row>
          <Button
            isCompact
            label={inviteLabel}
            accessibilityLabel={`${inviteLabel} to ${program.name}`}
            icon="account-plus-outline"
            variant="outlined"
            onPress={() => setIsInvitationOpen(true)}
          />
        </Row>
      )}
      {isInvitationOpen && <DirectorInvitationSheet program={program} onDismiss={() => setIsInvitationOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
