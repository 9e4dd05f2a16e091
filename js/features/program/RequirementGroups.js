import {RowGroup} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Columns, Row, Stack} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {groupItems} from '../../domain/collections';
import {formatNumber, joinDetails} from '../../domain/formatting';
import {REQUIREMENT_BODIES} from '../../domain/requirements';
import {REQUIREMENT_ROLE_LABELS} from './RequirementSheet';

const UNTRACKED_TITLE = 'Not tracked';

function TargetRow({requirement, isEdited, onEdit}) {
  const {label, minimum, role, isTracked} = requirement;
  const subtitle = joinDetails(isTracked && REQUIREMENT_ROLE_LABELS[role], isEdited && 'Not saved yet');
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
      {REQUIREMENT_BODIES.some((body) => groups.has(body)) && <Columns>{REQUIREMENT_BODIES.map(renderGroup)}</Columns>}
      {renderGroup(UNTRACKED_TITLE)}
    </Stack>
  );
}
