import {Thumbnail} from '../../../components/content/Thumbnail';
import {ListRow} from '../../../components/lists/ListRow';
import {Badge} from '../../../components/status/Badge';

/** A row of the Program screen. `warning` is the label of a badge that replaces the chevron. */
export function SettingRow({icon, warning, ...props}) {
  const badge = warning ? <Badge tone="warning" label={warning} /> : undefined;
  return <ListRow {...props} leading={<Thumbnail icon={icon} />} trailing={badge} />;
}
