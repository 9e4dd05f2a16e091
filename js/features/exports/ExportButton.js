import {Button, IconButton} from '../../components/controls/Button';
import {useIsWideLayout} from '../../theme/theme';

/** A header action. Only the wide layout has room to draw its `label`. */
export function ExportButton({label, isExporting, onPress}) {
  return useIsWideLayout() ? (
    <Button
      isCompact
      label={label}
      icon="export-variant"
      variant="outlined"
      isLoading={isExporting}
      onPress={onPress}
    />
  ) : (
    <IconButton label={label} icon="export-variant" isDisabled={isExporting} onPress={onPress} />
  );
}
