import {GroupThumbnail} from '../../components/cases/GroupThumbnail';
import {Thumbnail} from '../../components/content/Thumbnail';
import {isTreatmentType} from '../../domain/caseImport/matching/activities';

/** The drawing for an option of the procedure field. */
export function OperationThumbnail({option: {procedure, activityType}}) {
  const group = isTreatmentType(activityType) ? activityType : procedure?.group;
  return group ? <GroupThumbnail group={group} /> : <Thumbnail icon="school-outline" />;
}
