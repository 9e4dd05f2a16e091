// The sections of Attendings that list the director's open tasks. A coordinator sees them without their buttons.
import {Thumbnail} from '../../components/content/Thumbnail';
import {Button} from '../../components/controls/Button';
import {RowGroup} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import {describeOperation} from '../../domain/operations/steps';
import {formatCount, formatRelativeDate, joinDetails} from '../../domain/text/formatting';
import {usePermission} from '../../session/usePermission';
import {useIsNarrowLayout} from '../../theme/layout';
import {ExpandableRows} from './ExpandableRows';
import {describeUnroutedReason} from './unroutedReasons';

/** A row with the director's button, which is named `actionLabel` and the row's title. */
export function DirectorTaskRow({actionLabel, onAction, leading, ...props}) {
  const isNarrow = useIsNarrowLayout();
  const action = usePermission('link_attendings') && (
    <Button
      isCompact
      label={actionLabel}
      accessibilityLabel={`${actionLabel} ${props.title}`}
      variant="outlined"
      onPress={onAction}
    />
  );
  const hasThumbnail = !isNarrow || !action;
  return <ListRow leading={hasThumbnail && leading} action={action} {...props} />;
}

export function UnroutedSection({query, today, openSheet}) {
  const renderRow = (request) => (
    <DirectorTaskRow
      key={request.id}
      leading={<Thumbnail icon="call-split" tone="warning" />}
      title={request.fellowName}
      subtitle={`${joinDetails(describeOperation(request.procedure, request.stepKeys), formatRelativeDate(request.surgeryDate, today))}\n${describeUnroutedReason(request)}`}
      actionLabel="Route"
      onAction={() => openSheet('routeRequest', {request, today})}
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
