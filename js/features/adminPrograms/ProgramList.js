import {useState} from 'react';
import {StatTile} from '../../components/charts/StatTile';
import {SearchField} from '../../components/forms/TextField';
import {Columns, Grid} from '../../components/layout/Layout';
import {Section} from '../../components/layout/Section';
import {EmptyState} from '../../components/status/EmptyState';
import {SkeletonBlock, SkeletonCard} from '../../components/status/Skeleton';
import {sumBy} from '../../domain/collections';
import {formatNumber} from '../../domain/text/formatting';
import {searchItems} from '../../domain/text/text';
import {useIsWideLayout} from '../../theme/theme';
import {ProgramCard} from './ProgramCard';

function getSearchText({name, directors, invitation}) {
  const directorTexts = directors.flatMap((director) => [director.name, director.email]);
  return [name, ...directorTexts, invitation?.facultyName, invitation?.email].join(' ');
}

export function ProgramList({programs, openSheet}) {
  const isWide = useIsWideLayout();
  const [search, setSearch] = useState('');
  const gap = isWide ? 'lg' : 'md';
  const memberCount = sumBy(programs, (program) => program.memberCount);
  const missingDirectorCount = programs.filter((program) => program.needsDirector).length;
  const matches = searchItems(programs, search, getSearchText).sort(
    (first, second) => Number(second.needsDirector) - Number(first.needsDirector),
  );

  return (
    <Section title="All programs">
      <Grid columnCount={3} gap={gap}>
        <StatTile label="Programs" value={formatNumber(programs.length)} />
        <StatTile label="Members" value={formatNumber(memberCount)} />
        <StatTile label="No director" value={formatNumber(missingDirectorCount)} />
      </Grid>
      <SearchField label="Search programs" placeholder="Program or director" value={search} onChangeText={setSearch} />
      <Grid columnCount={isWide ? 2 : 1} gap={gap}>
        {matches.map((program) => (
          <ProgramCard key={program.id} program={program} onOpenSheet={(name) => openSheet(name, {program})} />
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
    </Section>
  );
}

export function ProgramListSkeleton() {
  return (
    <Section title="All programs">
      <Grid columnCount={3} gap="md">
        <SkeletonCard height={16} />
        <SkeletonCard height={16} />
        <SkeletonCard height={16} />
      </Grid>
      <SkeletonBlock height={48} />
      <Columns>
        <SkeletonCard height={72} />
        <SkeletonCard height={72} />
      </Columns>
    </Section>
  );
}
