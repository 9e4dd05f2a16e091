import {useMemo} from 'react';
import {Text} from '../../components/content/Text';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {NextPageButton} from '../../components/lists/NextPageButton';
import {usePagedItems} from '../../components/lists/usePagedItems';
import {Sheet} from '../../components/sheets/Sheet';
import {Badge} from '../../components/status/Badge';
import {listChanges} from '../../domain/documents/logChanges';
import {formatDate, joinDetails} from '../../domain/text/formatting';

const PAGE_SIZE = 30;
const KIND_BADGES = {
  added: {label: 'Added', tone: 'success'},
  edited: {label: 'Edited', tone: 'warning'},
  removed: {label: 'Removed', tone: 'error'},
};

export function ChangesSheet({changes, onDismiss}) {
  const rows = useMemo(() => listChanges(changes), [changes]);
  const pages = usePagedItems(rows, {pageSize: PAGE_SIZE});
  return (
    <Sheet title="Changes since signing" onDismiss={onDismiss}>
      <Text color="textMuted">The signed log stays as it was signed. Only a new signature would include these.</Text>
      <RowGroup>
        {pages.items.map(({id, kind, date, title, detail, differences}) => (
          <ListRow
            key={id}
            title={title}
            subtitle={[joinDetails(formatDate(date), detail), ...differences].join('\n')}
            trailing={<Badge {...KIND_BADGES[kind]} />}
          />
        ))}
      </RowGroup>
      <NextPageButton pages={pages} />
    </Sheet>
  );
}
