import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {TimeZoneSheet} from './TimeZoneSheet';

export function ProgramTimeZoneSheet({program, onDismiss}) {
  const updateSettings = useApiMutation('PATCH', '/program/settings');
  const [saveTimeZone] = useAsyncAction((timeZone) => updateSettings({body: {timeZone}}, 'Time zone saved'));
  return <TimeZoneSheet value={program.timeZone} onSelect={saveTimeZone} onDismiss={onDismiss} />;
}
