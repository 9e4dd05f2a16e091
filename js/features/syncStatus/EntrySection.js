import {useSelector} from 'react-redux';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {RowGroup} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import {groupItems} from '../../domain/collections';
import {formatNumber} from '../../domain/text/formatting';
import {selectProcedureLookup} from '../../sync/recordSelectors';
import {describeEntryGroup, getEntryScreen} from './entryDescriptions';

const MAX_ROW_COUNT = 20;

/** Equal activities share a row, because one clinic can have dozens. */
function getGroupKey({collection, record}) {
  const fields =
    collection === 'activities' ? [record.date, record.type, Boolean(record.deletedAt)] : [record.id, record.updatedAt];
  return fields.join('/');
}

function EntryGroupRow({entries, getSubtitle}) {
  const openScreen = useOpenScreen();
  const getProcedure = useSelector(selectProcedureLookup);
  const screen = getEntryScreen(entries[0]);
  return (
    <ListRow
      title={describeEntryGroup(entries, getProcedure)}
      subtitle={getSubtitle(entries[0].record)}
      onPress={screen && (() => openScreen(screen.name, screen.params))}
    />
  );
}

/** Lists `entries`, or renders nothing if there are none. `getSubtitle` receives a record. */
export function EntrySection({title, action, entries, getSubtitle}) {
  if (entries.length === 0) {
    return null;
  }
  const groups = Array.from(groupItems(entries, getGroupKey));
  return (
    <Section title={title} action={action}>
      <RowGroup>
        {groups.slice(0, MAX_ROW_COUNT).map(([key, groupEntries]) => (
          <EntryGroupRow key={key} entries={groupEntries} getSubtitle={getSubtitle} />
        ))}
        {groups.length > MAX_ROW_COUNT && (
          <ListRow title={`and ${formatNumber(groups.length - MAX_ROW_COUNT)} more`} color="textMuted" />
        )}
      </RowGroup>
    </Section>
  );
}
