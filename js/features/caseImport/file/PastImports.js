import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../../components/controls/Button';
import {RowGroup} from '../../../components/layout/Card';
import {Section} from '../../../components/layout/Section';
import {ListRow} from '../../../components/lists/ListRow';
import {toCalendarDate} from '../../../domain/calendar/dates';
import {formatDate, formatRelativeDate, joinDetails} from '../../../domain/text/formatting';
import {formatRecordCounts} from '../../../domain/text/recordCounts';
import {selectToday} from '../../../state/deviceSlice';
import {selectImportBatches} from '../importSelectors';
import {UndoImportSheet} from '../UndoImportSheet';

function PastImportRow({batch, onUndo}) {
  const today = useSelector(selectToday);
  const countText = formatRecordCounts(batch);
  return (
    <ListRow
      title={joinDetails(formatRelativeDate(toCalendarDate(batch.importedAt), today), countText)}
      subtitle={Array.from(new Set([batch.firstDate, batch.lastDate]), formatDate).join(' – ')}
      action={
        <Button
          isCompact
          label="Undo"
          accessibilityLabel={`Undo import of ${countText}`}
          icon="undo-variant"
          variant="subtle"
          onPress={onUndo}
        />
      }
    />
  );
}

export function PastImports() {
  const batches = useSelector(selectImportBatches);
  const [selectedBatch, setSelectedBatch] = useState(null);
  return (
    <>
      {batches.length > 0 && (
        <Section title="Past imports">
          <RowGroup>
            {batches.map((batch) => (
              <PastImportRow key={batch.id} batch={batch} onUndo={() => setSelectedBatch(batch)} />
            ))}
          </RowGroup>
        </Section>
      )}
      {selectedBatch && <UndoImportSheet batch={selectedBatch} onDismiss={() => setSelectedBatch(null)} />}
    </>
  );
}
