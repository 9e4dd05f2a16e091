import {useState} from 'react';
import {useApiQuery} from '../../api/hooks';
import {Thumbnail} from '../../components/content/Thumbnail';
import {SearchField} from '../../components/forms/TextField';
import {useDebouncedValue} from '../../components/hooks/useDebouncedValue';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {Sheet} from '../../components/sheets/Sheet';
import {EmptyState} from '../../components/status/EmptyState';
import {QueryContent} from '../../components/status/QueryContent';

function ProgramResults({programs, onSelect}) {
  if (programs.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="magnify"
        title="No programs found"
        message="Try fewer words. If your program isn’t on Plana yet, its director can ask the Plana team to add it."
      />
    );
  }
  return (
    <RowGroup>
      {programs.map((program) => (
        <ListRow
          key={program.id}
          label={program.name}
          title={program.name}
          leading={<Thumbnail icon="hospital-building" />}
          onPress={() => onSelect(program)}
        />
      ))}
    </RowGroup>
  );
}

export function ProgramSearchSheet({onSelect, onDismiss}) {
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search.trim());
  const query = useApiQuery('/programs', {query: {search: debouncedSearch}});
  // The previous results stay visible while the next ones load.
  const currentData = query.isFetching ? query.data : query.currentData;

  function selectProgram(program) {
    onDismiss();
    onSelect(program);
  }

  const header = (
    <SearchField label="Search programs" placeholder="Program name" value={search} onChangeText={setSearch} />
  );
  return (
    <Sheet isTall title="Find your program" header={header} onDismiss={onDismiss}>
      <QueryContent query={{...query, currentData}}>
        {({items}) => <ProgramResults programs={items} onSelect={selectProgram} />}
      </QueryContent>
    </Sheet>
  );
}
