import {useSelector} from 'react-redux';
import {OptionSheet} from '../../components/sheets/OptionSheet';
import {listNamedOptions} from '../../domain/text/labels';
import {selectActiveLocations} from '../../sync/accountSelectors';
import {AttendingSheet} from './AttendingSheet';
import {RecordDateSheet} from './RecordDateSheet';

function LocationSheet({programId, ...props}) {
  const locations = useSelector((state) => selectActiveLocations(state, programId));
  return <OptionSheet {...props} title="Location" options={listNamedOptions(locations)} />;
}

const PICKERS = {
  locationId: LocationSheet,
  attendingName: AttendingSheet,
  surgeryDate: RecordDateSheet,
};

/** Renders the sheet that chooses a value for `field`, if that field has one. */
export function FieldPicker({field, ...props}) {
  const Picker = PICKERS[field];
  return Picker ? <Picker {...props} /> : null;
}
