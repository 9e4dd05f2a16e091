import {useState} from 'react';
import {useApiQuery} from '../../api/hooks';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Grid} from '../../components/Layout';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {StatTile} from '../../components/StatTile';
import {SearchField} from '../../components/TextField';
import {formatNumber} from '../../domain/formatting';
import {searchItems} from '../../domain/text';
import {useIsWideLayout} from '../../theme/theme';
import {NewProgramSheet} from './NewProgramSheet';
import {ProgramCard} from './ProgramCard';

function getSearchText({name, directors, invitation}) {
  const directorTexts = directors.flatMap((director) => [director.name, director.email]);
  return [name, ...directorTexts, invitation?.facultyName, invitation?.email].join(' ');
}

function ProgramList({programs}) {
  const isWide = useIsWideLayout();
  const [search, setSearch] = useState('');
  const gap = isWide ? 'lg' : 'md';
  const memberCount = programs.reduce((total, program) => total + program.memberCount, 0);
  const vacancyCount = programs.filter((program) => program.needsDirector).length;
  const matches = searchItems(programs, search, getSearchText).sort(
    (first, second) => Number(second.needsDirector) - Number(first.needsDirector),
  );

  return (
    <>
      <Grid columnCount={3} gap={gap}>
        <StatTile label="Programs" value={formatNumber(programs.length)} />
        <StatTile label="Members" value={formatNumber(memberCount)} />
        <StatTile label="No director" value={formatNumber(vacancyCount)} />
      </Grid>
      <SearchField label="Search programs" placeholder="Program or director" value={search} onChangeText={setSearch} />
      <Grid columnCount={isWide ? 2 : 1} gap={gap}>
        {matches.map((program) => (
          <ProgramCard key={program.id} program={program} />
        ))}
      </Grid>
      {matches.length === 0 && (
        <EmptyState
          isCompact
          icon="magnify"
          title="No programs found"
          message="Try fewer words, or another spelling."
        />
      )}
    </>
  );
}

export function AdminProgramsScreen() {
  const query = useApiQuery('/admin/programs');
  const [isCreationOpen, setIsCreationOpen] = useState(false);
  const openCreation = () => setIsCreationOpen(true);

  return (
    <Screen
      title="Programs"
      width="full"
      actions={<Button isCompact label="New program" icon="plus" onPress={openCreation} />}
      onRefresh={query.refetch}>
      <QueryContent query={query}>
        {({items}) =>
          items.length > 0 ? (
            <ProgramList programs={items} />
          ) : (
            <EmptyState
              icon="hospital-building"
              title="No programs yet"
              message="Create a program and invite its director, who invites everyone else.">
              <Button label="Create the first program" onPress={openCreation} />
            </EmptyState>
          )
        }
      </QueryContent>
      {isCreationOpen && <NewProgramSheet onDismiss={() => setIsCreationOpen(false)} />}
    </Screen>
  );
}
