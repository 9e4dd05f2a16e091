import {useState} from 'react';
import {useApiQuery} from '../../api/hooks';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {QueryContent} from '../../components/QueryContent';
import {Sheet} from '../../components/Sheet';
import {SearchField} from '../../components/TextField';
import {Thumbnail} from '../../components/Thumbnail';
import {useDebouncedValue} from '../../components/useDebouncedValue';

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
