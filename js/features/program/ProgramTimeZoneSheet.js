import {useAsyncAction} from '../../components/useAsyncAction';
import {TimeZoneSheet} from './TimeZoneSheet';
import {useProgramMutation} from './useProgramMutation';

export function ProgramTimeZoneSheet({program, onDismiss}) {
  const updateSettings = useProgramMutation('PATCH', '/program/settings');
  const [saveTimeZone] = useAsyncAction((timeZone) => updateSettings({body: {timeZone}}, 'Time zone saved'));
  return <TimeZoneSheet value={program.timeZone} onSelect={saveTimeZone} onDismiss={onDismiss} />;
}
