import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {searchProcedures} from '../../domain/operations/procedures';
import {CATEGORY_LABELS} from '../../domain/text/labels';
import {selectFavorites, selectProcedures} from '../../sync/recordSelectors';
import {CustomProcedureSheet} from './CustomProcedureSheet';
import {ProcedureRow} from './ProcedureRow';
import {ProcedureSearchSheet} from './ProcedureSearchSheet';

function listSections(procedures, favoriteIds, query) {
  if (query.trim()) {
    return [{title: 'Results', items: searchProcedures(procedures, query)}];
  }
  return [
    {title: 'Favorites', items: procedures.filter((procedure) => favoriteIds.has(procedure.id))},
    {title: 'Custom', items: procedures.filter((procedure) => procedure.custom)},
    ...Object.entries(CATEGORY_LABELS).map(([category, title]) => ({
      title,
      items: procedures.filter((procedure) => !procedure.custom && procedure.category === category),
    })),
  ];
}

/** Chooses a procedure by search or from Favorites, Custom and the catalog. `onSelect` receives its id. */
export function ProcedureSheet({value, onSelect, onDismiss}) {
  const procedures = useSelector(selectProcedures);
  const favoriteIds = new Set(useSelector(selectFavorites).map((favorite) => favorite.procedureId));
  const [query, setQuery] = useState('');
  const [editedProcedure, setEditedProcedure] = useState(null);

  function selectProcedure(procedureId) {
    onDismiss();
    onSelect(procedureId);
  }

  if (editedProcedure) {
    return (
      <CustomProcedureSheet
        procedure={editedProcedure}
        onCreate={selectProcedure}
        onDismiss={() => setEditedProcedure(null)}
      />
    );
  }
  const renderRow = (procedure) => (
    <ProcedureRow
      key={procedure.id}
      procedure={procedure}
      isSelected={procedure.id === value}
      isFavorite={favoriteIds.has(procedure.id)}
      onSelect={() => selectProcedure(procedure.id)}
      onEdit={() => setEditedProcedure(procedure)}
    />
  );
  const footer = (
    <Button
      isCompact
      label="New custom procedure"
      icon="plus"
      variant="outlined"
      onPress={() => setEditedProcedure({name: query.trim()})}
    />
  );
  return (
    <ProcedureSearchSheet
      autoFocus
      title="Procedure"
      query={query}
      sections={listSections(procedures, favoriteIds, query)}
      renderRow={renderRow}
      footer={footer}
      onChangeQuery={setQuery}
      onDismiss={onDismiss}
    />
  );
}
