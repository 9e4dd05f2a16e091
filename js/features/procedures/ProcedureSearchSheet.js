import {Field} from '../../components/forms/Field';
import {SearchField} from '../../components/forms/TextField';
import {useBackgroundValue} from '../../components/hooks/useBackgroundValue';
import {RowGroup} from '../../components/layout/Card';
import {Sheet} from '../../components/sheets/Sheet';
import {EmptyState} from '../../components/status/EmptyState';

// The further sections start below the edge of the sheet, and mount in the background.
const INITIAL_SECTION_COUNT = 2;

/**
 * A search box above the element `bestMatch`, if there is one, and `sections`, which are `{title, items}`.
 * An empty section is omitted. Other props go to Sheet.
 */
export function ProcedureSearchSheet({
  query,
  autoFocus = false,
  bestMatch,
  sections,
  renderRow,
  onChangeQuery,
  onSubmitQuery,
  ...props
}) {
  const filledSections = sections.filter(({items}) => items.length > 0);
  const maxSectionCount = useBackgroundValue(Infinity, INITIAL_SECTION_COUNT);
  const searchField = (
    <SearchField
      label="Search procedures"
      placeholder="Name, CPT or PPV/EL/SF6"
      value={query}
      autoFocus={autoFocus}
      onChangeText={onChangeQuery}
      onSubmitEditing={onSubmitQuery}
    />
  );
  return (
    <Sheet isTall header={searchField} {...props}>
      {bestMatch}
      {!bestMatch && filledSections.length === 0 && (
        <EmptyState
          isCompact
          icon="magnify"
          title="No matching procedure"
          message="Try another word, or add it as a custom procedure."
        />
      )}
      {filledSections.slice(0, maxSectionCount).map(({title, items}) => (
        <Field key={title} label={title}>
          <RowGroup>{items.map(renderRow)}</RowGroup>
        </Field>
      ))}
    </Sheet>
  );
}
