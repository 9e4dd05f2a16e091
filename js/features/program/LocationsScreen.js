import {useState} from 'react';
import {useApiQuery} from '../../api/hooks';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {Columns} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {Thumbnail} from '../../components/Thumbnail';
import {useAsyncAction} from '../../components/useAsyncAction';
import {joinDetails} from '../../domain/formatting';
import {ColumnsSkeleton} from './ColumnsSkeleton';
import {LocationSheet} from './LocationSheet';
import {useProgramMutation} from './useProgramMutation';

function ArchivedLocationRow({location}) {
  const updateLocation = useProgramMutation('PATCH', '/program/locations/{locationId}');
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

function LocationList({locations, onEdit}) {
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
                subtitle="Archive a location that closes. Its cases keep it."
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
  return (
    <Screen title="Locations" width="full" onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<ColumnsSkeleton rowCount={3} />}>
        {({items}) => <LocationList locations={items} onEdit={setEditedLocation} />}
      </QueryContent>
      {editedLocation && <LocationSheet location={editedLocation} onDismiss={() => setEditedLocation(null)} />}
    </Screen>
  );
}
