import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from '../../components/controls/Button';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {Row} from '../../components/layout/Layout';
import {toggleFavorite} from './procedureActions';
import {selectFavoriteIds} from './procedureSelectors';

/** The star of `procedure`, and Edit if it is a custom one. */
export function ProcedureButtons({procedure, onEdit}) {
  const {id, name, custom} = procedure;
  const dispatch = useDispatch();
  const isFavorite = useSelector((state) => selectFavoriteIds(state).has(id));
  const [toggleStar] = useAsyncAction(() => dispatch(toggleFavorite(id)));
  return (
    <Row gap="none">
      {custom && (
        <IconButton label={`Edit ${name}`} icon="pencil-outline" color="textMuted" onPress={() => onEdit(procedure)} />
      )}
      <IconButton
        label={isFavorite ? `Remove ${name} from favorites` : `Add ${name} to favorites`}
        icon={isFavorite ? 'star' : 'star-outline'}
        color={isFavorite ? 'accent' : 'textMuted'}
        onPress={toggleStar}
      />
    </Row>
  );
}
