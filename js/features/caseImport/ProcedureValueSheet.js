import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Field} from '../../components/Field';
import {Grid} from '../../components/Layout';
import {OptionRow} from '../../components/OptionSheet';
import {Sheet} from '../../components/Sheet';
import {SearchField} from '../../components/TextField';
import {CategoryThumbnail} from '../../components/Thumbnail';
import {toProcedureOption} from '../../domain/caseImport/procedureMatching';
import {formatCount} from '../../domain/formatting';
import {searchProcedures} from '../../domain/procedures';
import {selectProcedures} from '../../sync/recordSelectors';
import {NewProcedureSheet} from './NewProcedureSheet';
import {describeGroup} from './ValueGroupRow';

function listSections(procedures, candidates, query) {
  if (query.trim()) {
    return [{title: 'Results', options: searchProcedures(procedures, query).map(toProcedureOption)}];
  }
  const otherProcedures = procedures.filter(({id}) => !candidates.some(({value}) => value === id));
  return [
    {title: 'Possible matches', options: candidates},
    {
      title: candidates.length > 0 ? 'Other procedures' : 'All procedures',
      options: otherProcedures.map(toProcedureOption),
    },
  ];
}

/** Unlike the case form's picker, this one shows the group's candidates and saves nothing. */
export function ProcedureValueSheet({group, option: currentOption, onSelect, onDismiss}) {
  const procedures = useSelector(selectProcedures);
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const sections = listSections(procedures, group.candidates, query).filter(({options}) => options.length > 0);

  function selectOption(option) {
    onDismiss();
    onSelect(option);
  }

  if (isCreating) {
    return (
      <NewProcedureSheet
        initialName={group.cells.procedure}
        onSelect={selectOption}
        onDismiss={() => setIsCreating(false)}
      />
    );
  }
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
    <Sheet
      isTall
      title={describeGroup(group)}
      header={
        <SearchField
          label="Search procedures"
          placeholder="Name, abbreviation or CPT"
          value={query}
          onChangeText={setQuery}
        />
      }
      footer={footer}
      onDismiss={onDismiss}>
      {sections.length === 0 && (
        <EmptyState
          isCompact
          icon="magnify"
          title="No matching procedure"
          message="Try another word, or add it as a custom procedure."
        />
      )}
      {sections.map(({title, options}) => (
        <Field key={title} label={title}>
          <RowGroup>
            {options.map((option) => (
              <OptionRow
                key={option.value}
                leading={<CategoryThumbnail category={option.category} />}
                title={option.label}
                subtitle={option.description}
                isSelected={option.value === currentOption?.value}
                onPress={() => selectOption(option)}
              />
            ))}
          </RowGroup>
        </Field>
      ))}
    </Sheet>
  );
}
