import {useState} from 'react';
import {useSelector} from 'react-redux';
import {getErrorMessage} from '../../api/ApiError';
import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/status/EmptyState';
import {countRecords} from '../../domain/caseImport/preview';
import {formatCount} from '../../domain/text/formatting';
import {formatPartialCount, formatRecordCounts, sumRecordCounts} from '../../domain/text/recordCounts';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {selectImportedCounts} from './importSelectors';
import {UndoImportSheet} from './UndoImportSheet';

function describeSuccess({duplicates, problems}, savedCounts) {
  const sentences = [
    'Your totals and requirements are up to date.',
    duplicates.length > 0 && `${formatCount(duplicates.length, 'row was', 'rows were')} already in your log.`,
    problems.length > 0 && `${formatCount(problems.length, 'row was', 'rows were')} skipped.`,
  ];
  return {
    icon: 'check',
    tone: 'success',
    title: `${formatRecordCounts(savedCounts)} imported`,
    message: sentences.filter(Boolean).join(' '),
  };
}

function describeFailure({ready}, savedCount, error) {
  return {
    icon: 'alert-circle-outline',
    tone: 'error',
    title: savedCount > 0 ? `${formatPartialCount(savedCount, countRecords(ready))} saved` : 'Nothing saved',
    message: `${getErrorMessage(error)} Nothing is added twice.`,
  };
}

export function ResultStep({sourceType, wizard: {preview, batch, saveError, confirmImport}, onClose}) {
  const openScreen = useOpenScreen();
  const savedCounts = useSelector((state) => selectImportedCounts(state, batch.id));
  const savedCount = sumRecordCounts(savedCounts);
  const [isUndoOpen, setIsUndoOpen] = useState(false);
  const content = saveError ? describeFailure(preview, savedCount, saveError) : describeSuccess(preview, savedCounts);
  const destination =
    savedCounts.caseCount === 0 && savedCount > 0
      ? {label: 'View activities', name: 'Activity'}
      : {label: 'View cases', name: 'Cases'};
  return (
    <Screen title="Import cases">
      <SyncBanner />
      <EmptyState {...content}>
        {saveError ? (
          <Button label="Try again" icon="refresh" onPress={confirmImport} />
        ) : (
          <>
            <Button label={destination.label} onPress={() => openScreen(destination.name)} />
            <Button label={`Import another ${sourceType}`} variant="outlined" onPress={onClose} />
          </>
        )}
        {savedCount > 0 && (
          <Button label="Undo import" icon="undo-variant" variant="text" onPress={() => setIsUndoOpen(true)} />
        )}
      </EmptyState>
      {isUndoOpen && (
        <UndoImportSheet
          batch={{...savedCounts, id: batch.id}}
          onUndone={onClose}
          onDismiss={() => setIsUndoOpen(false)}
        />
      )}
    </Screen>
  );
}
