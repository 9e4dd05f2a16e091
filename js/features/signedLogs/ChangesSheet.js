import {useMemo, useState} from 'react';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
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
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Sheet title="Changes since signing" onDismiss={onDismiss}>
      <Text color="textMuted">The signed log stays as it was signed. Only a new signature would include these.</Text>
      <RowGroup>
        {rows.slice(0, shownCount).map(({id, kind, date, title, detail, differences}) => (
          <ListRow
            key={id}
            title={title}
            subtitle={[joinDetails(formatDate(date), detail), ...differences].join('\n')}
            trailing={<Badge {...KIND_BADGES[kind]} />}
          />
        ))}
      </RowGroup>
      {shownCount < rows.length && (
        <Button label="Show more" variant="text" onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
      )}
    </Sheet>
  );
}
