import {CASE_FIELD_ICONS} from '../../../components/cases/fieldIcons';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {ListRow} from '../../../components/lists/ListRow';
import {Badge} from '../../../components/status/Badge';
import {resolveGroup} from '../../../domain/caseImport/matching/match';
import {quoteCell} from '../../../domain/caseImport/textKeys';
import {CASE_FIELDS} from '../../../domain/cases/caseFields';
import {formatCount, joinDetails} from '../../../domain/text/formatting';
import {useIsNarrowLayout} from '../../../theme/layout';
import {OperationThumbnail} from '../OperationThumbnail';

const FIELD_ICONS = {eye: 'eye-outline', complicationKeys: 'alert-outline', ...CASE_FIELD_ICONS};

/** "Role “Observer”", or "Missing role" for blank cells. */
export function describeGroup({field, text}) {
  const label = CASE_FIELDS[field].label;
  return text ? `${label} ${quoteCell(text)}` : `Missing ${label.toLowerCase()}`;
}

function getBadge(group, option, isChosen) {
  if (!option) {
    return isChosen ? {label: 'Skipped', tone: 'neutral'} : {label: 'Choose', tone: 'warning'};
  }
  if (!isChosen && group.confidence === 'suggested') {
    return {label: 'Check', tone: 'warning'};
  }
  return option.isNew ? {label: 'New'} : undefined;
}

/** The diagnosis is shown with an uncertain procedure, because it often determines the choice. */
function describeSource(group) {
  const {field, text, cells, confidence, rowCount} = group;
  const showsDiagnosis = field === 'procedureId' && confidence !== 'certain' && rowCount === 1 && cells.diagnosis;
  return text
    ? `from ${quoteCell(text)}${showsDiagnosis ? ` for ${quoteCell(cells.diagnosis)}` : ''}`
    : describeGroup(group);
}

/** A distinct value of the file, and what it becomes in the log. */
export function ValueGroupRow({group, choices, onPress}) {
  const hasThumbnail = !useIsNarrowLayout();
  const option = resolveGroup(group, choices);
  const isChosen = group.key in choices;
  const badge = getBadge(group, option, isChosen);
  const isShortened = group.field === 'diagnosis' && Boolean(group.text);
  const sourceText = option && !isShortened && group.text !== option.label && describeSource(group);
  const note = group.field === 'attendingName' && option?.description;
  const lines = [joinDetails(formatCount(group.rowCount, 'row'), sourceText), (!isChosen && group.reason) || note];
  const thumbnail =
    option && group.field === 'procedureId' ? (
      <OperationThumbnail option={option} />
    ) : (
      <Thumbnail icon={FIELD_ICONS[group.field]} tone={option ? undefined : badge.tone} />
    );
  return (
    <ListRow
      leading={hasThumbnail && thumbnail}
      title={option?.label ?? describeGroup(group)}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={badge && <Badge {...badge} />}
      onPress={onPress}
    />
  );
}
