import {useState} from 'react';
import {useSelector} from 'react-redux';
import {GroupThumbnail} from '../../components/cases/GroupThumbnail';
import {Button} from '../../components/controls/Button';
import {Grid} from '../../components/layout/Layout';
import {OptionRow} from '../../components/sheets/OptionSheet';
import {toNewProcedureOption, toProcedureOption} from '../../domain/caseImport/procedureMatching';
import {CATEGORY_DEFAULTS} from '../../domain/operations/groups';
import {searchProcedures} from '../../domain/operations/procedures';
import {formatCount} from '../../domain/text/formatting';
import {selectProcedures} from '../../sync/recordSelectors';
import {ProcedureFormSheet} from '../procedures/ProcedureFormSheet';
import {ProcedureSearchSheet} from '../procedures/ProcedureSearchSheet';
import {describeGroup} from './ValueGroupRow';

function listSections(procedures, candidates, query) {
  if (query.trim()) {
    return [{title: 'Results', items: searchProcedures(procedures, query).map(toProcedureOption)}];
  }
  const otherProcedures = procedures.filter(({id}) => !candidates.some(({value}) => value === id));
  return [
    {title: 'Possible matches', items: candidates},
    {
      title: candidates.length > 0 ? 'Other procedures' : 'All procedures',
      items: otherProcedures.map(toProcedureOption),
    },
  ];
}

/** Lists the candidates of `group` first. A custom procedure is saved only when the import is confirmed. */
export function ProcedureValueSheet({group, option: currentOption, onSelect, onDismiss}) {
  const procedures = useSelector(selectProcedures);
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);

  function selectOption(option) {
    onDismiss();
    onSelect(option);
  }

  if (isCreating) {
    return (
      <ProcedureFormSheet
        procedure={{name: group.cells.procedure}}
        submitLabel="Use this procedure"
        onSubmit={(values) => selectOption(toNewProcedureOption(values))}
        onDismiss={() => setIsCreating(false)}
      />
    );
  }
  const renderRow = (option) => (
    <OptionRow
      key={option.value}
      leading={<GroupThumbnail group={option.group ?? CATEGORY_DEFAULTS[option.category].group} />}
      title={option.label}
      subtitle={option.description}
      isSelected={option.value === currentOption?.value}
      onPress={() => selectOption(option)}
    />
  );
  const footer = (
    <Grid columnCount={2}>
      <Button
        isCompact
        label={`Skip ${formatCount(group.rowCount, 'row')}`}
        variant="subtle"
        onPress={() => selectOption(null)}
      />
      <Button isCompact label="Add as custom" variant="outlined" onPress={() => setIsCreating(true)} />
    </Grid>
  );
  return (
    <ProcedureSearchSheet
      title={describeGroup(group)}
      query={query}
      sections={listSections(procedures, group.candidates, query)}
      renderRow={renderRow}
      footer={footer}
      onChangeQuery={setQuery}
      onDismiss={onDismiss}
    />
  );
}
