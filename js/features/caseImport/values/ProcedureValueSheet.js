import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../../components/controls/Button';
import {Grid} from '../../../components/layout/Layout';
import {OptionRow} from '../../../components/sheets/OptionSheet';
import {ACTIVITY_LABELS} from '../../../domain/activities/activities';
import {toActivityOption} from '../../../domain/caseImport/matching/activities';
import {
  addCount,
  getOptionKey,
  toNewProcedureOption,
  toOperationOption,
} from '../../../domain/caseImport/matching/operationOptions';
import {listOperationOptions} from '../../../domain/caseImport/matching/operations';
import {describeCredit} from '../../../domain/cases/credit';
import {searchOperations} from '../../../domain/cases/operationSearch';
import {removeDuplicates} from '../../../domain/collections';
import {searchItems} from '../../../domain/text/text';
import {selectProcedures} from '../../../sync/recordSelectors';
import {ProcedureFormSheet} from '../../procedures/ProcedureFormSheet';
import {ProcedureSearchSheet} from '../../procedures/ProcedureSearchSheet';
import {selectCaseRequirements} from '../../procedures/procedureSelectors';
import {OperationThumbnail} from '../OperationThumbnail';

const ACTIVITY_OPTIONS = Object.keys(ACTIVITY_LABELS).map(toActivityOption);

function listSections({procedures, suggestions, diagnosis}, query) {
  if (query.trim()) {
    const {operations} = searchOperations(query, {procedures, diagnosis, caseCounts: new Map()});
    return [
      {title: 'Results', items: listOperationOptions(operations, procedures)},
      {title: 'Activities', items: searchItems(ACTIVITY_OPTIONS, query, ({label}) => label)},
    ];
  }
  const otherProcedures = procedures.filter(({id}) => !suggestions.some(({value}) => value === id));
  return [
    {title: 'Suggestions', items: suggestions},
    {
      title: suggestions.length > 0 ? 'Other procedures' : 'All procedures',
      items: otherProcedures.map((procedure) => toOperationOption(procedure)),
    },
    {title: 'Activities', items: ACTIVITY_OPTIONS},
  ];
}

/** Lists `candidates` first, and reads the search text as shorthand. A custom procedure is saved only with the import. */
export function ProcedureValueSheet({title, cells, candidates, option: currentOption, skipLabel, onSelect, onDismiss}) {
  const procedures = useSelector(selectProcedures);
  const requirements = useSelector(selectCaseRequirements);
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const suggestions = removeDuplicates([...candidates, currentOption].filter(Boolean), getOptionKey);

  function selectOption(option) {
    const keepsCount = option && currentOption?.count && !suggestions.includes(option);
    onDismiss();
    onSelect(keepsCount ? addCount(option, currentOption.count) : option);
  }

  if (isCreating) {
    return (
      <ProcedureFormSheet
        procedure={{name: cells.procedure}}
        submitLabel="Use this procedure"
        onSubmit={(values) => selectOption(toNewProcedureOption(values))}
        onDismiss={() => setIsCreating(false)}
      />
    );
  }
  const renderRow = (option) => (
    <OptionRow
      key={getOptionKey(option)}
      leading={<OperationThumbnail option={option} />}
      title={option.label}
      subtitle={option.description ?? describeCredit(requirements, option.procedure, option.stepKeys)}
      isSelected={Boolean(currentOption) && getOptionKey(option) === getOptionKey(currentOption)}
      onPress={() => selectOption(option)}
    />
  );
  const footer = (
    <Grid columnCount={skipLabel ? 2 : 1}>
      {skipLabel && <Button isCompact label={skipLabel} variant="subtle" onPress={() => selectOption(null)} />}
      <Button isCompact label="Add as custom" variant="outlined" onPress={() => setIsCreating(true)} />
    </Grid>
  );

  return (
    <ProcedureSearchSheet
      title={title}
      query={query}
      sections={listSections({procedures, suggestions, diagnosis: cells.diagnosis}, query)}
      renderRow={renderRow}
      footer={footer}
      onChangeQuery={setQuery}
      onDismiss={onDismiss}
    />
  );
}
