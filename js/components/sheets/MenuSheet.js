import {RowGroup} from '../layout/Card';
import {ListRow} from '../lists/ListRow';
import {Sheet} from './Sheet';

/** A menu of `actions`, which are `{label, description?, icon, isDestructive?, onPress}`. Falsy entries are skipped. */
export function MenuSheet({title, actions, onDismiss}) {
  function runAction(action) {
    onDismiss();
    action.onPress();
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <RowGroup>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            label={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            color={action.isDestructive ? 'error' : undefined}
            trailing={null}
            onPress={() => runAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
