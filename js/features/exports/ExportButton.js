import {Button, IconButton} from '../../components/controls/Button';
import {useIsWideLayout} from '../../theme/theme';

/** A header action. Only the wide layout has room to draw its `label`. */
export function ExportButton({label, icon = 'export-variant', isExporting, onPress}) {
  return useIsWideLayout() ? (
    <Button isCompact label={label} icon={icon} variant="outlined" isLoading={isExporting} onPress={onPress} />
  ) : (
    <IconButton label={label} icon={icon} isDisabled={isExporting} onPress={onPress} />
  );
}
