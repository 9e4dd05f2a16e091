import {ListRow} from '../../components/ListRow';
import {CategoryThumbnail} from '../../components/Thumbnail';
import {getSurname} from '../../domain/attendingNames';
import {joinDetails} from '../../domain/formatting';
import {CASE_ROLE_LABELS} from '../../domain/labels';

/** A case in a list. `procedure` is `{name, category}`. Other props go to ListRow, and can replace the subtitle. */
export function CaseRow({record, procedure, ...props}) {
  return (
    <ListRow
      leading={<CategoryThumbnail category={procedure.category} />}
      title={procedure.name}
      subtitle={joinDetails(record.diagnosis, CASE_ROLE_LABELS[record.role], getSurname(record.attendingName))}
      subtitleLineCount={1}
      {...props}
    />
  );
}
