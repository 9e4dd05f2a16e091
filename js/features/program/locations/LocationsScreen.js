import {useState} from 'react';
import {useApiQuery} from '../../../api/hooks';
import {Text} from '../../../components/content/Text';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {Button} from '../../../components/controls/Button';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {RowGroup} from '../../../components/layout/Card';
import {Columns} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {Section} from '../../../components/layout/Section';
import {ListRow} from '../../../components/lists/ListRow';
import {QueryContent} from '../../../components/status/QueryContent';
import {joinDetails} from '../../../domain/text/formatting';
import {ColumnsSkeleton} from '../ColumnsSkeleton';
import {LocationSheet} from './LocationSheet';
import {PasteLocationsSheet} from './PasteLocationsSheet';

function ArchivedLocationRow({location}) {
  const updateLocation = useApiMutation('PATCH', '/program/locations/{locationId}');
  const [restoreLocation, isRestoring] = useAsyncAction(() =>
    updateLocation({path: {locationId: location.id}, body: {archived: false}}, `${location.name} restored`),
  );
  const restoreButton = (
    <Button
      isCompact
      label="Restore"
      accessibilityLabel={`Restore ${location.name}`}
      variant="subtle"
      isLoading={isRestoring}
      onPress={restoreLocation}
    />
  );
  return (
    <ListRow
      leading={<Thumbnail icon="archive-outline" tone="neutral" />}
      title={location.name}
      action={restoreButton}
    />
  );
}

function LocationList({locations, onEdit, onPaste}) {
  const activeLocations = locations.filter((location) => !location.archived);
  const archivedLocations = locations.filter((location) => location.archived);
  return (
    <>
      <Text color="textMuted">Fellows choose an active location when they log a case.</Text>
      <Columns>
        <Section title={joinDetails('Active', activeLocations.length)}>
          <RowGroup>
            {activeLocations.map((location) => (
              <ListRow
                key={location.id}
                leading={<Thumbnail icon="hospital-building" />}
                title={location.name}
                onPress={() => onEdit(location)}
              />
            ))}
          </RowGroup>
          <Button label="Add a location" icon="plus" variant="outlined" onPress={() => onEdit({name: ''})} />
          <Button label="Paste a list" icon="content-paste" variant="subtle" onPress={onPaste} />
        </Section>
        <Section title={joinDetails('Archived', archivedLocations.length)}>
          <RowGroup>
            {archivedLocations.map((location) => (
              <ArchivedLocationRow key={location.id} location={location} />
            ))}
            {archivedLocations.length === 0 && (
              <ListRow
                leading={<Thumbnail icon="archive-outline" tone="neutral" />}
                title="Nothing archived"
                subtitle="Archive a location that closes. Past cases still show it."
              />
            )}
          </RowGroup>
        </Section>
      </Columns>
    </>
  );
}

export function LocationsScreen() {
  const query = useApiQuery('/program/locations');
  const [editedLocation, setEditedLocation] = useState(null);
  const [isPasteOpen, setIsPasteOpen] = useState(false);
  const currentLocation = query.currentData?.items.find(({id}) => id === editedLocation?.id) ?? editedLocation;
  return (
    <Screen title="Locations" width="full" onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<ColumnsSkeleton rowCount={3} />}>
        {({items}) => (
          <LocationList locations={items} onEdit={setEditedLocation} onPaste={() => setIsPasteOpen(true)} />
        )}
      </QueryContent>
      {editedLocation && <LocationSheet location={currentLocation} onDismiss={() => setEditedLocation(null)} />}
      {isPasteOpen && <PasteLocationsSheet onDismiss={() => setIsPasteOpen(false)} />}
    </Screen>
  );
}
