import {useSelector} from 'react-redux';
import {DayGroupedList} from '../../components/DayGroupedList';
import {selectToday} from '../../state/deviceSlice';

const getSurgeryDate = (item) => item.surgeryDate;

/** A DayGroupedList by `surgeryDate`. It takes keyboard focus, because its rows may have no control that does. */
export function SurgeryDayList(props) {
  return <DayGroupedList tabIndex={0} today={useSelector(selectToday)} getDate={getSurgeryDate} {...props} />;
}
