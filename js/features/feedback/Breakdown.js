import {RowGroup} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useIsWideLayout} from '../../theme/theme';

/** Cards that a phone collapses into a row named `title`, so that they do not push the comments off its screen. */
export function Breakdown({title, isExpanded, onChangeExpanded, children}) {
  if (useIsWideLayout()) {
    return children;
  }
  return (
    <>
      <RowGroup>
        <ListRow
          icon="chart-box-outline"
          label={title}
          title={title}
          aria-expanded={isExpanded}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
          onPress={() => onChangeExpanded(!isExpanded)}
        />
      </RowGroup>
      {isExpanded && children}
    </>
  );
}
