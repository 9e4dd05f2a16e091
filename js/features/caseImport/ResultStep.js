import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/status/EmptyState';
import {formatCount, formatNumber} from '../../domain/text/formatting';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {selectImportedCaseCount} from './importSelectors';
import {UndoImportSheet} from './UndoImportSheet';

function describeSuccess({ready, duplicates, problems}, savedCount) {
  // Sync can add a ready row to the log between the preview and the confirmation.
  const duplicateCount = duplicates.length + ready.length - savedCount;
  const sentences = [
    'Your totals and requirements are up to date.',
    duplicateCount > 0 && `${formatCount(duplicateCount, 'row was', 'rows were')} already in your log.`,
    problems.length > 0 &&
      `${formatCount(problems.length, 'row with a problem was', 'rows with problems were')} skipped.`,
  ];
  return {
    icon: 'check',
    tone: 'success',
    title: `${formatCount(savedCount, 'case')} imported`,
    message: sentences.filter(Boolean).join(' '),
  };
}

function describeFailure({ready}, savedCount) {
  return {
    icon: 'alert-circle-outline',
    tone: 'error',
    title:
      savedCount > 0 ? `${formatNumber(savedCount)} of ${formatCount(ready.length, 'case')} saved` : 'No cases saved',
    message: 'The import couldn’t finish on this device. Free up space and try again. No case is added twice.',
  };
}

export function ResultStep({wizard: {step, preview, importBatchId, confirmImport}, onClose}) {
  const openScreen = useOpenScreen();
  const savedCount = useSelector((state) => selectImportedCaseCount(state, importBatchId));
  const [isUndoOpen, setIsUndoOpen] = useState(false);
  const hasFailed = step === 'failed';
  const content = hasFailed ? describeFailure(preview, savedCount) : describeSuccess(preview, savedCount);
  return (
    <Screen title="Import cases">
      <SyncBanner />
      <EmptyState {...content}>
        {hasFailed ? (
          <Button label="Try again" icon="refresh" onPress={confirmImport} />
        ) : (
          <>
            <Button label="View cases" onPress={() => openScreen('Cases')} />
            <Button label="Import another file" variant="outlined" onPress={onClose} />
          </>
        )}
        {savedCount > 0 && (
          <Button label="Undo import" icon="undo-variant" variant="text" onPress={() => setIsUndoOpen(true)} />
        )}
      </EmptyState>
      {isUndoOpen && (
        <UndoImportSheet
          importBatchId={importBatchId}
          caseCount={savedCount}
          onUndone={onClose}
          onDismiss={() => setIsUndoOpen(false)}
        />
      )}
    </Screen>
  );
}
