import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button, IconButton} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Field} from '../../components/Field';
import {OptionRow} from '../../components/OptionSheet';
import {Sheet} from '../../components/Sheet';
import {SearchField} from '../../components/TextField';
import {useAsyncAction} from '../../components/useAsyncAction';
import {joinDetails} from '../../domain/formatting';
import {CATEGORY_LABELS} from '../../domain/labels';
import {searchProcedures} from '../../domain/procedures';
import {selectFavorites, selectProcedures} from '../../sync/recordSelectors';
import {CustomProcedureSheet} from './CustomProcedureSheet';
import {toggleFavorite} from './procedureActions';

function listSections(procedures, favoriteIds, query) {
  if (query.trim()) {
    return [{title: 'Results', procedures: searchProcedures(procedures, query)}];
  }
  return [
    {title: 'Favorites', procedures: procedures.filter((procedure) => favoriteIds.has(procedure.id))},
    {title: 'Custom', procedures: procedures.filter((procedure) => procedure.custom)},
    ...Object.entries(CATEGORY_LABELS).map(([category, title]) => ({
      title,
      procedures: procedures.filter((procedure) => !procedure.custom && procedure.category === category),
    })),
  ];
}

function ProcedureRow({procedure, isSelected, isFavorite, onSelect, onEdit}) {
  const dispatch = useDispatch();
  const [toggleStar] = useAsyncAction(() => dispatch(toggleFavorite(procedure.id)));
  const actions = (
    <>
      {procedure.custom && (
        <IconButton label={`Edit ${procedure.name}`} icon="pencil-outline" color="textMuted" onPress={onEdit} />
      )}
      <IconButton
        label={isFavorite ? `Remove ${procedure.name} from favorites` : `Add ${procedure.name} to favorites`}
        icon={isFavorite ? 'star' : 'star-outline'}
        color={isFavorite ? 'accent' : 'textMuted'}
        onPress={toggleStar}
      />
    </>
  );
  const subtitle = procedure.custom
    ? `Custom · ${CATEGORY_LABELS[procedure.category]}`
    : joinDetails(procedure.cptCode, procedure.diagnoses.join(', '));
  return (
    <OptionRow
      title={procedure.name}
      subtitle={subtitle}
      subtitleLineCount={1}
      isSelected={isSelected}
      action={actions}
      onPress={onSelect}
    />
  );
}

/** Chooses a procedure by search or from Favorites, Custom and the catalog. `onSelect` receives its id. */
export function ProcedureSheet({value, onSelect, onDismiss}) {
  const procedures = useSelector(selectProcedures);
  const favoriteIds = new Set(useSelector(selectFavorites).map((favorite) => favorite.procedureId));
  const [query, setQuery] = useState('');
  const [editedProcedure, setEditedProcedure] = useState(null);
  const sections = listSections(procedures, favoriteIds, query).filter((section) => section.procedures.length > 0);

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
  return (
    <Sheet
      isTall
      title="Procedure"
      header={
        <SearchField
          autoFocus
          label="Search procedures"
          placeholder="Name, abbreviation or CPT"
          value={query}
          onChangeText={setQuery}
        />
      }
      footer={
        <Button
          isCompact
          label="New custom procedure"
          icon="plus"
          variant="outlined"
          onPress={() => setEditedProcedure({name: query.trim(), category: null})}
        />
      }
      onDismiss={onDismiss}>
      {sections.length === 0 && (
        <EmptyState
          isCompact
          icon="magnify"
          title="No matching procedure"
          message="Try another word, or add it as a custom procedure."
        />
      )}
      {sections.map((section) => (
        <Field key={section.title} label={section.title}>
          <RowGroup>
            {section.procedures.map((procedure) => (
              <ProcedureRow
                key={procedure.id}
                procedure={procedure}
                isSelected={procedure.id === value}
                isFavorite={favoriteIds.has(procedure.id)}
                onSelect={() => selectProcedure(procedure.id)}
                onEdit={() => setEditedProcedure(procedure)}
              />
            ))}
          </RowGroup>
        </Field>
      ))}
    </Sheet>
  );
}
