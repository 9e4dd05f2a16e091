import {useState} from 'react';
import {useApiQuery} from '../../api/hooks';
import {Thumbnail} from '../../components/content/Thumbnail';
import {Button} from '../../components/controls/Button';
import {SearchField} from '../../components/forms/TextField';
import {useDebouncedValue} from '../../components/hooks/useDebouncedValue';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {Sheet} from '../../components/sheets/Sheet';
import {EmptyState} from '../../components/status/EmptyState';
import {QueryContent} from '../../components/status/QueryContent';

// GET /programs refuses a longer `search`.
const MAX_SEARCH_LENGTH = 80;

function ProgramResults({programs, onSelect, onRequestProgram}) {
  if (programs.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="magnify"
        title="No programs found"
        message="Try fewer words. If your program isn’t on Plana yet, the Plana team can add it.">
        <Button label="Ask for your program" variant="outlined" onPress={onRequestProgram} />
      </EmptyState>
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

export function ProgramSearchSheet({onSelect, onRequestProgram, onDismiss}) {
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search.trim());
  const query = useApiQuery('/programs', {query: {search: debouncedSearch.slice(0, MAX_SEARCH_LENGTH)}});
  // The previous results stay visible while the next ones load.
  const currentData = query.isFetching ? query.data : query.currentData;

  function selectProgram(program) {
    onDismiss();
    onSelect(program);
  }

  function requestProgram() {
    onDismiss();
    onRequestProgram(debouncedSearch);
  }

  const header = (
    <SearchField label="Search programs" placeholder="Program name" value={search} onChangeText={setSearch} />
  );
  return (
    <Sheet isTall title="Find your program" header={header} onDismiss={onDismiss}>
      <QueryContent isErrorCompact query={{...query, currentData}}>
        {({items}) => <ProgramResults programs={items} onSelect={selectProgram} onRequestProgram={requestProgram} />}
      </QueryContent>
    </Sheet>
  );
}
