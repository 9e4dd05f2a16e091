import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar, Thumbnail} from '../../../components/content/Thumbnail';
import {FieldError} from '../../../components/forms/Field';
import {ListRow} from '../../../components/lists/ListRow';
import {joinDetails} from '../../../domain/text/formatting';
import {useIsWideLayout} from '../../../theme/theme';
import {SPACING} from '../../../theme/tokens';
import {formatFellowshipDates} from '../members/roleAssignment';
import {InviteeSheet} from './InviteeSheet';
import {RolePill} from './RolePill';

const getName = ({facultyName, email}) => facultyName || email;

function InviteeRow({row: {invitation, status}, hasThumbnail, onEdit}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = getName(invitation);
  const details = [
    invitation.facultyName && invitation.email,
    invitation.role === 'fellow' && status === 'ready' && formatFellowshipDates(invitation),
  ];
  const editFields = (fields) => onEdit(invitation.email, fields);
  return (
    <>
      <ListRow
        leading={hasThumbnail && <Avatar name={name} />}
        title={name}
        subtitle={details.filter(Boolean).join('\n')}
        action={<RolePill name={name} invitation={invitation} onChange={editFields} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <InviteeSheet invitation={invitation} onSave={editFields} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

/** One `row` of reviewRoster. A phone omits the thumbnail, which leaves room for the address. */
export function RosterRow({row, onEdit}) {
  const {lineNumber, text, status, message, invitation} = row;
  const hasThumbnail = useIsWideLayout();
  if (status === 'skipped') {
    const leading = hasThumbnail && <Thumbnail icon="check" tone="neutral" />;
    return <ListRow leading={leading} title={getName(invitation)} subtitle={message} color="textMuted" />;
  }
  return (
    <View>
      {invitation ? (
        <InviteeRow row={row} hasThumbnail={hasThumbnail} onEdit={onEdit} />
      ) : (
        <ListRow
          leading={hasThumbnail && <Thumbnail icon="alert-outline" tone="warning" />}
          title={joinDetails(...text.split('\t').map((cell) => cell.trim()))}
        />
      )}
      <FieldError
        message={message && `Line ${lineNumber}: ${message}`}
        style={[styles.error, hasThumbnail && styles.indentedError]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  error: {marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
  // The width of the thumbnail and its gap.
  indentedError: {marginLeft: 52},
});
