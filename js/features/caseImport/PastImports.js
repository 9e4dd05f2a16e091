import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {RowGroup} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import {formatCount, formatDate, formatRelativeDate, joinDetails} from '../../domain/text/formatting';
import {selectToday} from '../../state/deviceSlice';
import {selectImportBatches} from './importSelectors';
import {UndoImportSheet} from './UndoImportSheet';

function PastImportRow({cases, onUndo}) {
  const today = useSelector(selectToday);
  const caseCountText = formatCount(cases.length, 'case');
  const surgeryDates = new Set([cases.at(-1).surgeryDate, cases[0].surgeryDate]);
  return (
    <ListRow
      title={joinDetails(formatRelativeDate(cases[0].loggedLocalDate, today), caseCountText)}
      subtitle={Array.from(surgeryDates, formatDate).join(' – ')}
      action={
        <Button
          isCompact
          label="Undo"
          accessibilityLabel={`Undo import of ${caseCountText}`}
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
              <PastImportRow key={batch.id} cases={batch.cases} onUndo={() => setSelectedBatch(batch)} />
            ))}
          </RowGroup>
        </Section>
      )}
      {selectedBatch && (
        <UndoImportSheet
          importBatchId={selectedBatch.id}
          caseCount={selectedBatch.cases.length}
          onDismiss={() => setSelectedBatch(null)}
        />
      )}
    </>
  );
}
