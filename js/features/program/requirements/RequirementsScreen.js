import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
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
import {STARTER_TARGETS_NOTICE} from '../../../domain/progress/requirements';
import {formatCount} from '../../../domain/text/formatting';
import {usePermission} from '../../../session/usePermission';
import {ColumnsSkeleton} from '../ColumnsSkeleton';
import {RequirementGroups} from './RequirementGroups';
import {RequirementSheet} from './RequirementSheet';

function SaveBar({requirements, editCount, isConfirmed, onSaved}) {
  const replaceTargets = useApiMutation('PUT', '/program/requirements');
  const items = requirements
    .filter(({isTracked}) => isTracked)
    .map(({key, body, minimum, role}) => ({key, body, minimum, role}));
  const [saveTargets, isSaving] = useAsyncAction(async () => {
    await replaceTargets({body: {items}}, isConfirmed ? 'Targets saved' : 'Targets confirmed');
    onSaved();
  });
  const summary = editCount > 0 ? formatCount(editCount, 'change') : formatCount(items.length, 'target');
  return (
    <Row fill wrap spread>
      <Text color="textMuted">{items.length > 0 ? summary : 'Track at least one.'}</Text>
      <Button
        label={isConfirmed ? 'Save targets' : 'Confirm targets'}
        isDisabled={items.length === 0}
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
  const [editsByKey, setEditsByKey] = useState({});
  const [selectedRequirement, setSelectedRequirement] = useState(null);
  const {items: savedRequirements = [], isConfirmed} = query.currentData ?? {};
  const requirements = savedRequirements.map((saved) => editsByKey[saved.key] ?? saved);
  const editedKeys = requirements
    .filter((requirement, index) => !shallowEqual(requirement, savedRequirements[index]))
    .map(({key}) => key);
  const {discardSheet, leaveScreen} = useDiscardGuard(editedKeys.length > 0, 'The targets will stay as they were.');

  function applyEdit(requirement) {
    setEditsByKey({...editsByKey, [requirement.key]: requirement});
    setSelectedRequirement(null);
  }

  const footer = canEdit && (isConfirmed === false || editedKeys.length > 0) && (
    <SaveBar
      requirements={requirements}
      editCount={editedKeys.length}
      isConfirmed={isConfirmed}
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
            <RequirementGroups
              requirements={requirements}
              editedKeys={editedKeys}
              onEdit={canEdit ? setSelectedRequirement : undefined}
            />
          </>
        )}
      </QueryContent>
      {selectedRequirement && (
        <RequirementSheet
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
