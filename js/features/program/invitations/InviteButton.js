import {Button, IconButton} from '../../../components/controls/Button';
import {useIsWideLayout} from '../../../theme/theme';

/** The header action that opens InviteSheet: a labelled button in the wide layout, and an icon on a phone. */
export function InviteButton({onPress}) {
  const props = {label: 'Invite', icon: 'account-plus-outline', onPress};
  return useIsWideLayout() ? <Button isCompact {...props} /> : <IconButton {...props} />;
}
