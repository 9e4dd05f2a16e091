import {describeOperation} from '../../domain/operations/steps';
import {getSurname} from '../../domain/text/attendingNames';
import {joinDetails} from '../../domain/text/formatting';
import {CASE_ROLE_LABELS} from '../../domain/text/labels';
import {useIsNarrowLayout} from '../../theme/layout';
import {ListRow} from '../lists/ListRow';
import {GroupThumbnail} from './GroupThumbnail';

/** A case in a list. `procedure` is `{name, group}`. Other props go to ListRow, and can replace the subtitle. */
export function CaseRow({record, procedure, ...props}) {
  const isNarrow = useIsNarrowLayout();
  // A narrow row has no room for both a thumbnail and an action.
  const hasThumbnail = !isNarrow || !props.action;
  return (
    <ListRow
      leading={hasThumbnail && <GroupThumbnail group={procedure.group} />}
      title={describeOperation(procedure, record.stepKeys)}
      // The diagnosis is last, because it can be too long for the line.
      subtitle={joinDetails(CASE_ROLE_LABELS[record.role], getSurname(record.attendingName), record.diagnosis)}
      subtitleLineCount={isNarrow || props.action ? 2 : 1}
      {...props}
    />
  );
}
