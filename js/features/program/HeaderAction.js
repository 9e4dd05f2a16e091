import {Button, IconButton} from '../../components/Button';
import {useIsWideLayout} from '../../theme/theme';

/** A screen's main action: a labelled button in the wide layout, and an icon in a phone's narrow header. */
export function HeaderAction(props) {
  return useIsWideLayout() ? <Button isCompact {...props} /> : <IconButton {...props} />;
}
