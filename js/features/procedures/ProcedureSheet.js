import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {buildPlainOperation, getOperationKey, searchOperations} from '../../domain/cases/operationSearch';
import {GROUP_LABELS} from '../../domain/operations/groups';
import {selectProcedureLookup, selectProcedures} from '../../sync/recordSelectors';
import {BestMatchCard} from './BestMatchCard';
import {CustomProcedureSheet} from './CustomProcedureSheet';
import {ProcedureRow} from './ProcedureRow';
import {ProcedureSearchSheet} from './ProcedureSearchSheet';
import {selectCaseCounts, selectFavoriteIds} from './procedureSelectors';

const NO_RESULTS = {operations: [], eye: null, unknownTerms: []};

function listCatalogSections(procedures, favoriteIds) {
  const buildSection = (title, isIncluded) => ({
    title,
    items: procedures.filter(isIncluded).map(buildPlainOperation),
  });
  return [
    buildSection('Favorites', ({id}) => favoriteIds.has(id)),
    buildSection('Custom', ({custom}) => custom),
    ...Object.entries(GROUP_LABELS).map(([key, title]) =>
      buildSection(title, ({custom, group}) => !custom && group === key),
    ),
  ];
}

/**
 * Chooses an operation by name or shorthand, or a procedure from Favorites, Custom and the catalog. `value` is the
 * current procedure's id, and `diagnosis` helps to read shorthand. `onSelect` receives `{procedureId, stepKeys, eye}`.
 */
export function ProcedureSheet({value, diagnosis, caseRole, onSelect, onDismiss}) {
  const procedures = useSelector(selectProcedures);
  const getProcedure = useSelector(selectProcedureLookup);
  const favoriteIds = useSelector(selectFavoriteIds);
  const caseCounts = useSelector(selectCaseCounts);
  const [query, setQuery] = useState('');
  const [editedProcedure, setEditedProcedure] = useState(null);
  const {operations, eye, unknownTerms} = query.trim()
    ? searchOperations(query, {procedures, diagnosis, caseCounts})
    : NO_RESULTS;
  const [bestMatch, ...otherMatches] = operations;
  // Text such as "25g" is understood, but does not yet name an operation.
  const hasResults = Boolean(bestMatch) || unknownTerms.length > 0;

  const selectOperation = useCallback(
    ({procedureId, stepKeys}) => {
      onDismiss();
      onSelect({procedureId, stepKeys, eye});
    },
    [eye, onDismiss, onSelect],
  );

  if (editedProcedure) {
    return (
      <CustomProcedureSheet
        procedure={editedProcedure}
        onCreate={(procedureId) => selectOperation({procedureId, stepKeys: []})}
        onDismiss={() => setEditedProcedure(null)}
      />
    );
  }
  const getOperationProps = (operation) => ({
    procedure: getProcedure(operation.procedureId),
    stepKeys: operation.stepKeys,
    onSelect: selectOperation,
    onEdit: setEditedProcedure,
  });
  const renderRow = (operation) => (
    <ProcedureRow
      key={getOperationKey(operation)}
      isSelected={!hasResults && operation.procedureId === value}
      {...getOperationProps(operation)}
    />
  );
  const footer = (
    <Button
      isCompact
      label="New custom procedure"
      icon="plus"
      variant={bestMatch ? 'text' : 'outlined'}
      onPress={() => setEditedProcedure({name: query.trim()})}
    />
  );
  return (
    <ProcedureSearchSheet
      autoFocus
      title="Procedure"
      query={query}
      bestMatch={
        bestMatch && (
          <BestMatchCard caseRole={caseRole} eye={eye} unknownTerms={unknownTerms} {...getOperationProps(bestMatch)} />
        )
      }
      sections={
        hasResults ? [{title: 'Or did you mean', items: otherMatches}] : listCatalogSections(procedures, favoriteIds)
      }
      renderRow={renderRow}
      footer={footer}
      onChangeQuery={setQuery}
      onSubmitQuery={() => bestMatch && unknownTerms.length === 0 && selectOperation(bestMatch)}
      onDismiss={onDismiss}
    />
  );
}
