import {Badge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import {Thumbnail} from '../../components/Thumbnail';

/** A row of the Program screen. `warning` is the label of a badge that replaces the chevron. */
export function SettingRow({icon, warning, ...props}) {
  const badge = warning ? <Badge tone="warning" label={warning} /> : undefined;
  return <ListRow {...props} leading={<Thumbnail icon={icon} />} trailing={badge} />;
}
