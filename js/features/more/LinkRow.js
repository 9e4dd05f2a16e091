import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {ListRow} from '../../components/lists/ListRow';
import {Badge} from '../../components/status/Badge';
import {formatNumber} from '../../domain/text/formatting';

/** A row that opens `screenName`, with a badge if `unreadCount` is positive. */
export function LinkRow({title, icon, screenName, params, unreadCount = 0}) {
  const openScreen = useOpenScreen();
  const unreadLabel = unreadCount > 0 ? `${formatNumber(unreadCount)} new` : null;
  return (
    <ListRow
      label={unreadLabel ? `${title}, ${unreadLabel}` : title}
      icon={icon}
      title={title}
      trailing={unreadLabel && <Badge label={unreadLabel} />}
      hasChevron
      onPress={() => openScreen(screenName, params)}
    />
  );
}
