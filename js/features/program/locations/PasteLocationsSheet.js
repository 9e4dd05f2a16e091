import {useWatch} from 'react-hook-form';
import {useApiQuery} from '../../../api/hooks';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {FormField} from '../../../components/forms/FormField';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {RowGroup} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {MAX_LOCATION_COUNT, parseLocations, validateLocations} from '../../../domain/setup/pastedLocations';
import {formatCount} from '../../../domain/text/formatting';
import {PasteField} from '../PasteField';

const buildRows = (text, locations) =>
  parseLocations(text).map(({name}) => ({
    name,
    existing: locations.find((location) => location.name.toLowerCase() === name.toLowerCase()),
  }));

const listNewNames = (rows) => rows.filter(({existing}) => !existing).map(({name}) => name);

function PreviewRow({name, existing}) {
  if (!existing) {
    return <ListRow leading={<Thumbnail icon="hospital-building" />} title={name} />;
  }
  return (
    <ListRow
      leading={<Thumbnail icon="check" tone="neutral" />}
      title={name}
      subtitle={existing.archived ? 'Archived. Restore it from Locations.' : 'Already listed'}
      color="textMuted"
    />
  );
}

export function PasteLocationsSheet({onDismiss}) {
  const locations = useApiQuery('/program/locations').currentData?.items ?? [];
  const addLocations = useApiMutation('POST', '/program/location-batches');
  const form = useSubmitForm({defaultValues: {text: ''}, onSubmit: saveLocations});
  const pastedText = useWatch({control: form.control, name: 'text'});
  const rows = buildRows(pastedText, locations);
  const names = listNewNames(rows);
  const validate = (text) =>
    validateLocations(text) ??
    (listNewNames(buildRows(text, locations)).length > 0 || 'You already have all of these.');

  async function saveLocations() {
    await addLocations({body: {names}}, `${formatCount(names.length, 'location')} added`);
    onDismiss();
  }

  return (
    <FormSheet
      title="Add locations"
      submitLabel={names.length > 0 ? `Add ${formatCount(names.length, 'location')}` : 'Add locations'}
      form={form}
      onDismiss={onDismiss}>
      <FormField
        as={PasteField}
        control={form.control}
        name="text"
        label="Locations"
        placeholder={'University Hospital\nEastside Surgery Center'}
        hint="Paste or type one hospital, surgery center or clinic per line."
        autoCapitalize="words"
        rules={{validate}}
      />
      {rows.length > 0 && rows.length <= MAX_LOCATION_COUNT && (
        <RowGroup>
          {rows.map((row) => (
            <PreviewRow key={row.name} {...row} />
          ))}
        </RowGroup>
      )}
    </FormSheet>
  );
}
