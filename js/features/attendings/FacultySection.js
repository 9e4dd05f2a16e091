import {Avatar, Thumbnail} from '../../components/content/Thumbnail';
import {RowGroup} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import {normalizeName} from '../../domain/text/attendingNames';
import {formatCount, joinDetails} from '../../domain/text/formatting';
import {FACULTY_STATUS_LABELS} from '../feedback/routing/FacultyPicker';

function describeMember(member) {
  const otherSpellings = member.variations
    .filter(({variant}) => variant !== normalizeName(member.name))
    .map(({name}) => `“${name}”`);
  return joinDetails(
    FACULTY_STATUS_LABELS[member.status],
    formatCount(member.caseCount, 'case'),
    otherSpellings.length > 0 && `Also ${otherSpellings.join(', ')}`,
  );
}

export function FacultySection({faculty, openSheet}) {
  return (
    <Section title="Faculty">
      <RowGroup>
        {faculty.map((member) => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.name} />}
            title={member.name}
            subtitle={describeMember(member)}
            subtitleLineCount={2}
            onPress={() => openSheet('faculty', {member})}
          />
        ))}
        <ListRow
          leading={<Thumbnail icon="plus" />}
          label="Add an attending"
          title="Add an attending"
          subtitle="No account needed"
          color="primary"
          trailing={null}
          onPress={() => openSheet('addAttending')}
        />
      </RowGroup>
    </Section>
  );
}
