import {Icon} from '../../../components/content/Icon';
import {RowGroup} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {useIsWideLayout} from '../../../theme/theme';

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
