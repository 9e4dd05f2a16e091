// The sections of Attendings. A row opens a sheet only for a user who may make that change.
import {useSelector} from 'react-redux';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {Avatar, Thumbnail} from '../../components/Thumbnail';
import {normalizeName} from '../../domain/attendingNames';
import {formatCount, formatRelativeDate, joinDetails} from '../../domain/formatting';
import {usePermission} from '../../session/usePermission';
import {selectToday} from '../../state/deviceSlice';
import {ExpandableRows} from './ExpandableRows';
import {FACULTY_STATUS_LABELS} from './FacultyPicker';
import {describeUnroutedReason} from './RouteRequestSheet';

/** A row with the director's button, which is named `actionLabel` and the row's title. */
function DirectorTaskRow({actionLabel, onAction, ...props}) {
  const action = usePermission('link_attendings') && (
    <Button
      isCompact
      label={actionLabel}
      accessibilityLabel={`${actionLabel} ${props.title}`}
      variant="outlined"
      onPress={onAction}
    />
  );
  return <ListRow action={action} {...props} />;
}

export function AdmissionsSection({admissions, openSheet}) {
  return (
    <Section title="Waiting for confirmation">
      <RowGroup>
        {admissions.map((admission) => (
          <DirectorTaskRow
            key={admission.memberId}
            leading={<Thumbnail icon="account-clock-outline" tone="warning" />}
            title={admission.fullName}
            subtitle={admission.email}
            actionLabel="Review"
            onAction={() => openSheet('confirmAdmission', {admission})}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function UnroutedSection({query, openSheet}) {
  const today = useSelector(selectToday);
  const renderRow = (request) => (
    <DirectorTaskRow
      key={request.id}
      leading={<Thumbnail icon="call-split" tone="warning" />}
      title={request.fellowName}
      subtitle={`${joinDetails(request.procedureName, formatRelativeDate(request.surgeryDate, today))}\n${describeUnroutedReason(request)}`}
      actionLabel="Route"
      onAction={() => openSheet('routeRequest', {request})}
    />
  );
  return (
    <Section title="Unrouted requests">
      <ExpandableRows
        items={query.items}
        totalCount={query.currentData.pages[0].totalCount}
        renderRow={renderRow}
        onLoadMore={query.loadNextPage}
      />
    </Section>
  );
}

export function UnlinkedNamesSection({directory: {unlinkedNames, faculty}, openSheet}) {
  function renderRow(unlinkedName) {
    const suggestion = faculty.find(({id}) => id === unlinkedName.suggestedMemberIds[0]);
    return (
      <DirectorTaskRow
        key={unlinkedName.variant}
        leading={<Thumbnail icon="link-variant-off" tone="warning" />}
        title={unlinkedName.name}
        subtitle={joinDetails(formatCount(unlinkedName.caseCount, 'case'), suggestion && `Maybe ${suggestion.name}`)}
        actionLabel="Link"
        onAction={() => openSheet('linkName', {unlinkedName})}
      />
    );
  }

  return (
    <Section title="Unlinked names">
      {unlinkedNames.length > 0 ? (
        <ExpandableRows items={unlinkedNames} renderRow={renderRow} />
      ) : (
        <RowGroup>
          <ListRow
            leading={<Thumbnail icon="check" tone="success" />}
            title="Nothing to link"
            subtitle="When a fellow types a name that matches no one, it appears here."
          />
        </RowGroup>
      )}
    </Section>
  );
}

function describeMember(member) {
  const otherSpellings = member.variations
    .filter(({variant}) => variant !== normalizeName(member.name))
    .map(({name}) => `“${name}”`);
  return joinDetails(
    formatCount(member.caseCount, 'case'),
    otherSpellings.length > 0 && `Also ${otherSpellings.join(', ')}`,
  );
}

export function FacultySection({faculty, openSheet}) {
  return (
    <Section title="Faculty">
      <RowGroup>
        {faculty.map((member) => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.name} />}
            title={member.name}
            subtitle={describeMember(member)}
            subtitleLineCount={2}
            trailing={
              member.status === 'active' ? undefined : (
                <Badge label={FACULTY_STATUS_LABELS[member.status]} tone="neutral" />
              )
            }
            onPress={() => openSheet('faculty', {member})}
          />
        ))}
        <ListRow
          leading={<Thumbnail icon="plus" />}
          label="Add an attending"
          title="Add an attending"
          subtitle="No account needed"
          color="primary"
          trailing={null}
          onPress={() => openSheet('addAttending')}
        />
      </RowGroup>
    </Section>
  );
}
