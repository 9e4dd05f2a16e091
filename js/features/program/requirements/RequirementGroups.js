import {Icon} from '../../../components/content/Icon';
import {Text} from '../../../components/content/Text';
import {RowGroup} from '../../../components/layout/Card';
import {Columns, Row, Stack} from '../../../components/layout/Layout';
import {Section} from '../../../components/layout/Section';
import {ListRow} from '../../../components/lists/ListRow';
import {groupItems} from '../../../domain/collections';
import {PROGRAM_BODY} from '../../../domain/operations/requirementKeys';
import {STARTER_BODIES} from '../../../domain/progress/requirements';
import {formatCount, formatNumber, joinDetails} from '../../../domain/text/formatting';
import {describeCountedRecords} from './TargetFields';

const UNTRACKED_TITLE = 'Not tracked';

function TargetRow({requirement, isEdited, onEdit}) {
  const {label, minimum, isTracked, procedureIds = [], stepKeys = []} = requirement;
  const subtitle = joinDetails(
    isTracked && describeCountedRecords(requirement),
    procedureIds.length > 0 && formatCount(procedureIds.length, 'procedure'),
    stepKeys.length > 0 && formatCount(stepKeys.length, 'step'),
    isEdited && 'Not saved yet',
  );
  const trailing = (
    <Row>
      {isTracked && (
        <Text variant="heading" weight="bold" color={isEdited ? 'warning' : 'text'}>
          {formatNumber(minimum)}
        </Text>
      )}
      {onEdit && <Icon name="pencil-outline" size={18} color="textMuted" />}
    </Row>
  );
  return (
    <ListRow title={label} subtitle={subtitle} trailing={trailing} onPress={onEdit && (() => onEdit(requirement))} />
  );
}

/** `editedKeys` are the keys with unsaved changes. Without `onEdit`, the rows are read-only. */
export function RequirementGroups({requirements, editedKeys, onEdit}) {
  const groups = groupItems(requirements, ({isTracked, body}) => (isTracked ? body : UNTRACKED_TITLE));
  const renderGroup = (title) =>
    groups.has(title) && (
      <Section key={title} title={title}>
        <RowGroup>
          {groups.get(title).map((requirement) => (
            <TargetRow
              key={requirement.key}
              requirement={requirement}
              isEdited={editedKeys.includes(requirement.key)}
              onEdit={onEdit}
            />
          ))}
        </RowGroup>
      </Section>
    );
  return (
    // Read-only rows take no focus, so a keyboard needs this tab stop to scroll them.
    <Stack tabIndex={onEdit ? undefined : 0}>
      {renderGroup(PROGRAM_BODY)}
      {STARTER_BODIES.some((body) => groups.has(body)) && <Columns>{STARTER_BODIES.map(renderGroup)}</Columns>}
      {renderGroup(UNTRACKED_TITLE)}
    </Stack>
  );
}
