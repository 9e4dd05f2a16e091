import {StyleSheet} from 'react-native';
import {Text} from '../../components/content/Text';
import {Avatar} from '../../components/content/Thumbnail';
import {Button, IconButton} from '../../components/controls/Button';
import {Card} from '../../components/layout/Card';
import {Row, Stack} from '../../components/layout/Layout';
import {Badge} from '../../components/status/Badge';
import {formatTimeZone} from '../../domain/calendar/timeZones';
import {formatCount, joinDetails} from '../../domain/text/formatting';
import {describeExpiry} from '../program/invitations/invitationExpiry';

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

export function DirectorRow({name, details}) {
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

function InvitedDirector({program, onResend, onRevoke}) {
  const {invitation} = program;
  return (
    <>
      <DirectorRow name={invitation.facultyName} details={`${invitation.email}\n${describeExpiry(invitation)}`} />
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
          onPress={onRevoke}
        />
      </Row>
    </>
  );
}

/** `program` is an AdminProgram. `onOpenSheet(name)` opens a sheet of AdminProgramsScreen for it. */
export function ProgramCard({program, onOpenSheet}) {
  const inviteLabel = program.memberCount > 0 ? 'Invite a successor' : 'Invite a director';
  return (
    <Card style={styles.card}>
      <Stack gap="sm">
        <Row style={styles.titleRow}>
          <Stack fill>
            <Text variant="heading" role="heading" aria-level={2}>
              {program.name}
            </Text>
          </Stack>
          <Row gap="none" style={styles.titleActions}>
            {program.isDeletable && (
              <IconButton
                label={`Delete ${program.name}`}
                icon="trash-can-outline"
                color="textMuted"
                onPress={() => onOpenSheet('delete')}
              />
            )}
            <IconButton
              label={`Rename ${program.name}`}
              icon="pencil-outline"
              color="textMuted"
              onPress={() => onOpenSheet('rename')}
            />
          </Row>
        </Row>
        <Row spread wrap>
          <Text variant="caption" color="textMuted" style={styles.details}>
            {joinDetails(formatCount(program.memberCount, 'member'), formatTimeZone(program.timeZone))}
          </Text>
          <Badge {...getBadgeProps(program)} />
        </Row>
      </Stack>
      {program.directors.map(({name, email}) => (
        <DirectorRow key={email} name={name} details={joinDetails('Director', email)} />
      ))}
      {program.invitation && (
        <InvitedDirector
          program={program}
          onResend={() => onOpenSheet('invite')}
          onRevoke={() => onOpenSheet('revoke')}
        />
      )}
      {program.needsDirector && !program.invitation && (
        <Row>
          <Button
            isCompact
            label={inviteLabel}
            accessibilityLabel={`${inviteLabel} to ${program.name}`}
            icon="account-plus-outline"
            variant="outlined"
            onPress={() => onOpenSheet('invite')}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  details: {flexShrink: 1},
  titleRow: {alignItems: 'flex-start'},
  titleActions: {margin: -10},
});
