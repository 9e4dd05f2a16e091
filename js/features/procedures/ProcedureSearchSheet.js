import {Field} from '../../components/forms/Field';
import {SearchField} from '../../components/forms/TextField';
import {RowGroup} from '../../components/layout/Card';
import {Sheet} from '../../components/sheets/Sheet';
import {EmptyState} from '../../components/status/EmptyState';

/** A search box above `sections`, which are `{title, items}`. An empty section is omitted. Other props go to Sheet. */
export function ProcedureSearchSheet({query, autoFocus = false, sections, renderRow, onChangeQuery, ...props}) {
  const filledSections = sections.filter(({items}) => items.length > 0);
  const searchField = (
    <SearchField
      label="Search procedures"
      placeholder="Name, abbreviation or CPT"
      value={query}
      autoFocus={autoFocus}
      onChangeText={onChangeQuery}
    />
  );
  return (
    <Sheet isTall header={searchField} {...props}>
      {filledSections.length === 0 && (
        <EmptyState
          isCompact
          icon="magnify"
          title="No matching procedure"
          message="Try another word, or add it as a custom procedure."
        />
      )}
      {filledSections.map(({title, items}) => (
        <Field key={title} label={title}>
          <RowGroup>{items.map(renderRow)}</RowGroup>
        </Field>
      ))}
    </Sheet>
  );
}
