// The sections of Attendings that list the director's open tasks. A coordinator sees them without their buttons.
import {GroupThumbnail} from '../../components/cases/GroupThumbnail';
import {Thumbnail} from '../../components/content/Thumbnail';
import {Button} from '../../components/controls/Button';
import {RowGroup} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import {formatCount, formatRelativeDate, joinDetails} from '../../domain/text/formatting';
import {usePermission} from '../../session/usePermission';
import {useIsNarrowLayout} from '../../theme/layout';
import {ExpandableRows} from './ExpandableRows';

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

/** The requests or cases of `query`, a useApiPages result. It renders nothing if there are none. */
export function OperationSection({title, query, today, describeState, actionLabel, onAction}) {
  if (query.items.length === 0) {
    return null;
  }
  const renderRow = (item) => (
    <DirectorTaskRow
      key={item.id}
      leading={<GroupThumbnail group={item.procedure.group} />}
      title={item.fellowName}
      subtitle={`${joinDetails(item.procedure.name, formatRelativeDate(item.surgeryDate, today))}\n${describeState(item)}`}
      actionLabel={actionLabel}
      onAction={() => onAction(item)}
    />
  );
  return (
    <Section title={title}>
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
