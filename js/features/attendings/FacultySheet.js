import {Button} from '../../components/controls/Button';
import {Field} from '../../components/forms/Field';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {Sheet} from '../../components/sheets/Sheet';
import {Banner} from '../../components/status/Banner';
import {formatCount} from '../../domain/text/formatting';
import {usePermission} from '../../session/usePermission';

const STATUS_NOTICES = {
  invited: 'Fellows can already choose this attending. Feedback requests wait here until they join.',
  no_account: 'Feedback requests wait here until this attending accepts an invitation.',
  inactive: 'This attending gets no new feedback requests. Their past cases keep their name.',
};

/** One faculty member's variations. A coordinator can read them and send an invitation. */
export function FacultySheet({member, openSheet, onDismiss}) {
  const canLink = usePermission('link_attendings');
  const footer = member.status === 'no_account' && (
    <>
      <Button label="Invite to Plana" icon="email-outline" onPress={() => openSheet('invite', {attending: member})} />
      {canLink && (
        <Button label="Remove" variant="destructive" onPress={() => openSheet('removeAttending', {member})} />
      )}
    </>
  );
  const renderUnlinkButton = (variation) => (
    <Button
      isCompact
      label="Unlink"
      accessibilityLabel={`Unlink ${variation.name}`}
      variant="subtle"
      onPress={() => openSheet('unlinkName', {member, variation})}
    />
  );
  return (
    <Sheet title={member.name} footer={footer} onDismiss={onDismiss}>
      {member.status !== 'active' && <Banner tone="warning" message={STATUS_NOTICES[member.status]} />}
      <Field label="Name variations" annotation={formatCount(member.caseCount, 'case')}>
        <RowGroup>
          {member.variations.length === 0 && <ListRow title="No linked names" color="textMuted" />}
          {member.variations.map((variation) => (
            <ListRow
              key={variation.id}
              title={variation.name}
              subtitle={formatCount(variation.caseCount, 'case')}
              action={canLink && renderUnlinkButton(variation)}
            />
          ))}
          {canLink && (
            <ListRow
              icon="plus"
              title="Add a variation"
              color="primary"
              trailing={null}
              onPress={() => openSheet('addVariation', {member})}
            />
          )}
        </RowGroup>
      </Field>
      <Button
        isCompact
        label="Correct name"
        icon="pencil-outline"
        variant="subtle"
        onPress={() => openSheet('correctName', {member})}
      />
    </Sheet>
  );
}
