import {useDispatch} from 'react-redux';
import {IconButton} from '../../components/controls/Button';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {OptionRow} from '../../components/sheets/OptionSheet';
import {joinDetails} from '../../domain/text/formatting';
import {CATEGORY_LABELS} from '../../domain/text/labels';
import {toggleFavorite} from './procedureActions';

function describeProcedure({custom, category, cptCode, diagnoses}) {
  return custom ? joinDetails('Custom', CATEGORY_LABELS[category]) : joinDetails(cptCode, diagnoses.join(', '));
}

export function ProcedureRow({procedure, isSelected, isFavorite, onSelect, onEdit}) {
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
  return (
    <OptionRow
      title={procedure.name}
      subtitle={describeProcedure(procedure)}
      subtitleLineCount={1}
      isSelected={isSelected}
      action={actions}
      onPress={onSelect}
    />
  );
}
