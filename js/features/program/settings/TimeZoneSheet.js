import {useState} from 'react';
import {useApiQuery} from '../../../api/hooks';
import {SearchField} from '../../../components/forms/TextField';
import {RowGroup} from '../../../components/layout/Card';
import {OptionRow} from '../../../components/sheets/OptionSheet';
import {Sheet} from '../../../components/sheets/Sheet';
import {EmptyState} from '../../../components/status/EmptyState';
import {QueryContent} from '../../../components/status/QueryContent';
import {COMMON_TIME_ZONE_LABELS, formatTimeZone, formatUtcOffset} from '../../../domain/calendar/timeZones';
import {joinDetails} from '../../../domain/text/formatting';
import {searchItems} from '../../../domain/text/text';

const MAX_RESULT_COUNT = 30;

const getRegion = (zone) => zone.name.split('/')[0];

function listVisibleZones(zones, search, selectedName) {
  if (search.trim() === '') {
    return zones
      .filter(({name}) => name in COMMON_TIME_ZONE_LABELS || name === selectedName)
      .sort((first, second) => second.utcOffsetMinutes - first.utcOffsetMinutes);
  }
  const getSearchText = (zone) => `${formatTimeZone(zone.name)} ${getRegion(zone)}`;
  return searchItems(zones, search, getSearchText).slice(0, MAX_RESULT_COUNT);
}

/** A searchable choice of an IANA time zone name. Choosing one closes the sheet. */
export function TimeZoneSheet({value, onSelect, onDismiss}) {
  const query = useApiQuery('/time-zones');
  const [search, setSearch] = useState('');

  function selectZone(zone) {
    onDismiss();
    onSelect(zone.name);
  }

  function renderZones({items}) {
    const zones = listVisibleZones(items, search, value);
    if (zones.length === 0) {
      return (
        <EmptyState
          isCompact
          icon="earth"
          title="No time zone matches"
          message="Try its name, such as Eastern, or the nearest major city."
        />
      );
    }
    return (
      <RowGroup>
        {zones.map((zone) => (
          <OptionRow
            key={zone.name}
            title={formatTimeZone(zone.name)}
            subtitle={joinDetails(getRegion(zone), formatUtcOffset(zone.utcOffsetMinutes))}
            isSelected={zone.name === value}
            onPress={() => selectZone(zone)}
          />
        ))}
      </RowGroup>
    );
  }

  const searchField = (
    <SearchField label="Search time zones" placeholder="Time zone or city" value={search} onChangeText={setSearch} />
  );
  return (
    <Sheet isTall title="Time zone" header={searchField} onDismiss={onDismiss}>
      <QueryContent isErrorCompact query={query}>
        {renderZones}
      </QueryContent>
    </Sheet>
  );
}
