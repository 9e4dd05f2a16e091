import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useApiQuery} from '../../../api/hooks';
import {Text} from '../../../components/content/Text';
import {Button} from '../../../components/controls/Button';
import {useDiscardGuard} from '../../../components/forms/useDiscardGuard';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {Row} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {Banner} from '../../../components/status/Banner';
import {QueryContent} from '../../../components/status/QueryContent';
import {pickFields} from '../../../domain/collections';
import {STARTER_TARGETS_NOTICE} from '../../../domain/progress/requirements';
import {formatCount} from '../../../domain/text/formatting';
import {usePermission} from '../../../session/usePermission';
import {ColumnsSkeleton} from '../ColumnsSkeleton';
import {buildBlankRequirement, isProgramRequirement, MAX_PROGRAM_REQUIREMENT_COUNT} from './programRequirements';
import {ProgramRequirementSheet} from './ProgramRequirementSheet';
import {RequirementGroups} from './RequirementGroups';
import {RequirementSheet} from './RequirementSheet';
import {useEditedRequirements} from './useEditedRequirements';

const STARTER_FIELDS = ['key', 'body', 'minimum', 'role'];
const PROGRAM_FIELDS = ['key', 'label', 'minimum', 'role', 'procedureIds', 'stepKeys'];

function AddButton({requirements, onPress}) {
  const isAtLimit = requirements.filter(isProgramRequirement).length >= MAX_PROGRAM_REQUIREMENT_COUNT;
  return (
    <Row wrap>
      <Button
        isCompact
        label="Add a requirement"
        icon="plus"
        variant="outlined"
        isDisabled={isAtLimit}
        onPress={onPress}
      />
      {isAtLimit && <Text color="textMuted">A program can add up to {MAX_PROGRAM_REQUIREMENT_COUNT}.</Text>}
    </Row>
  );
}

function SaveBar({requirements, editCount, query, onSaved}) {
  const {isConfirmed} = query.currentData;
  const replaceTargets = useApiMutation('PUT', '/program/requirements');
  const tracked = requirements.filter(({isTracked}) => isTracked);
  const body = {
    items: tracked.filter((item) => !isProgramRequirement(item)).map((item) => pickFields(item, STARTER_FIELDS)),
    programItems: tracked.filter(isProgramRequirement).map((item) => pickFields(item, PROGRAM_FIELDS)),
    original: pickFields(query.currentData, ['items', 'programItems']),
  };
  const [saveTargets, isSaving] = useAsyncAction(async () => {
    try {
      await replaceTargets({body}, isConfirmed ? 'Targets saved' : 'Targets confirmed');
    } catch (error) {
      // The user's edits then apply on top of the colleague's.
      if (error.code === 'stale_form') {
        query.refetch();
      }
      throw error;
    }
    onSaved();
  });
  const summary = editCount > 0 ? formatCount(editCount, 'change') : formatCount(tracked.length, 'target');
  return (
    <Row fill wrap spread>
      <Text color="textMuted">{tracked.length > 0 ? summary : 'Track at least one.'}</Text>
      <Button
        label={isConfirmed ? 'Save targets' : 'Confirm targets'}
        isDisabled={tracked.length === 0}
        isLoading={isSaving}
        onPress={saveTargets}
        style={styles.saveButton}
      />
    </Row>
  );
}

export function RequirementsScreen({navigation}) {
  const query = useApiQuery('/program/requirements');
  const canEdit = usePermission('edit_requirements');
  const {requirements, editedKeys, setEdit} = useEditedRequirements(query.currentData);
  const [selectedRequirement, setSelectedRequirement] = useState(null);
  const isConfirmed = query.currentData?.isConfirmed;
  const EditSheet =
    selectedRequirement && isProgramRequirement(selectedRequirement) ? ProgramRequirementSheet : RequirementSheet;
  const {discardSheet, leaveScreen} = useDiscardGuard(editedKeys.length > 0, 'The targets will stay as they were.');

  function applyEdit(requirement) {
    setEdit(requirement);
    setSelectedRequirement(null);
  }

  const footer = canEdit && query.currentData && (!isConfirmed || editedKeys.length > 0) && (
    <SaveBar
      requirements={requirements}
      editCount={editedKeys.length}
      query={query}
      onSaved={() => leaveScreen(navigation.goBack)}
    />
  );
  return (
    <Screen title="Requirements" width="full" footer={footer} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<ColumnsSkeleton rowCount={4} />}>
        {() => (
          <>
            {!isConfirmed && <Banner tone="warning" message={STARTER_TARGETS_NOTICE} />}
            <Text color="textMuted">
              The minimums for the whole fellowship, set by the program director. Plana’s starter targets aren’t
              official ASRS or AUPO figures.
            </Text>
            {canEdit && (
              <AddButton requirements={requirements} onPress={() => setSelectedRequirement(buildBlankRequirement())} />
            )}
            <RequirementGroups
              requirements={requirements}
              editedKeys={editedKeys}
              onEdit={canEdit ? setSelectedRequirement : undefined}
            />
          </>
        )}
      </QueryContent>
      {selectedRequirement && (
        <EditSheet
          requirements={requirements}
          requirement={selectedRequirement}
          onApply={applyEdit}
          onDismiss={() => setSelectedRequirement(null)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({saveButton: {flexShrink: 1}});
