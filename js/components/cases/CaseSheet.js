import {Sheet} from '../sheets/Sheet';
import {CaseSummary} from './CaseSummary';

/** All fields of a fellow's case, read-only. */
export function CaseSheet({record, today, footer, onDismiss}) {
  return (
    <Sheet title={record.fellowName} footer={footer} onDismiss={onDismiss}>
      <CaseSummary record={record} procedure={record.procedure} locationName={record.locationName} today={today} />
    </Sheet>
  );
}
