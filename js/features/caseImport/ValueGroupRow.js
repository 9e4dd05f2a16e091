import {CASE_FIELD_ICONS} from '../../components/cases/fieldIcons';
import {GroupThumbnail} from '../../components/cases/GroupThumbnail';
import {Thumbnail} from '../../components/content/Thumbnail';
import {ListRow} from '../../components/lists/ListRow';
import {Badge} from '../../components/status/Badge';
import {resolveGroup} from '../../domain/caseImport/analysis';
import {quoteCell} from '../../domain/caseImport/rowValidation';
import {CASE_FIELDS} from '../../domain/cases/caseFields';
import {CATEGORY_DEFAULTS} from '../../domain/operations/groups';
import {formatCount, joinDetails} from '../../domain/text/formatting';
import {useIsNarrowLayout} from '../../theme/layout';

/** "Role “Observer”", or "Missing role" for blank cells. */
export function describeGroup({field, text}) {
  const label = CASE_FIELDS[field].label;
  return text ? `${label} ${quoteCell(text)}` : `Missing ${label.toLowerCase()}`;
}

/** A distinct value of the file, and what it becomes in the log. */
export function ValueGroupRow({group, choices, onPress}) {
  const hasThumbnail = !useIsNarrowLayout();
  const option = resolveGroup(group, choices);
  const description = describeGroup(group);
  const icon = CASE_FIELD_ICONS[group.field];
  const rowCountText = formatCount(group.rowCount, 'row');
  if (!option) {
    const status = group.key in choices ? {label: 'Skipped', tone: 'neutral'} : {label: 'Choose', tone: 'warning'};
    return (
      <ListRow
        leading={hasThumbnail && <Thumbnail icon={icon} tone={status.tone} />}
        title={description}
        subtitle={joinDetails(
          rowCountText,
          group.candidates.length > 1 && `${group.candidates.length} possible matches`,
        )}
        trailing={<Badge {...status} />}
        onPress={onPress}
      />
    );
  }
  const thumbnail = option.category ? (
    <GroupThumbnail group={option.group ?? CATEGORY_DEFAULTS[option.category].group} />
  ) : (
    <Thumbnail icon={icon} />
  );
  const sourceText = group.text ? `from ${quoteCell(group.text)}` : description;
  return (
    <ListRow
      leading={hasThumbnail && thumbnail}
      title={option.label}
      subtitle={joinDetails(rowCountText, group.text !== option.label && sourceText)}
      trailing={option.isNew ? <Badge label="New" /> : undefined}
      onPress={onPress}
    />
  );
}
