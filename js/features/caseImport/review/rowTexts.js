import {formatActivityCount} from '../../../domain/activities/activities';
import {describeOperationCells} from '../../../domain/caseImport/cells';
import {formatFieldValue} from '../../../domain/cases/caseFields';
import {describeOperation} from '../../../domain/operations/steps';
import {formatDate, joinDetails} from '../../../domain/text/formatting';
import {LASER_TYPE_LABELS} from '../../../domain/text/labels';

/** "PPV for RD · EL/SF6", "PPV × 3" or "14 injections". */
export function getRowTitle({source, values, options: {procedureId: operation}, activity, count}) {
  if (!operation || !(count >= 1)) {
    return describeOperationCells(source.cells) || 'No procedure';
  }
  if (activity) {
    return joinDetails(formatActivityCount(count, activity.type), LASER_TYPE_LABELS[activity.laserType]);
  }
  return describeOperation(operation.procedure, values.stepKeys) + (count > 1 ? ` × ${count}` : '');
}

/** Returns the text of each field that `row` has: as it would be saved, or as the file has it if it has no value. */
export function getFieldTexts({source: {cells}, values, options, activity}) {
  const sharedTexts = {
    procedureId: options.procedureId?.procedure?.name ?? options.procedureId?.label ?? describeOperationCells(cells),
    surgeryDate: values.surgeryDate ? formatDate(values.surgeryDate) : cells.date,
  };
  if (activity) {
    return {...sharedTexts, title: values.title, venue: values.venue};
  }
  return {
    ...sharedTexts,
    stepKeys: formatFieldValue('stepKeys', values.stepKeys),
    diagnosis: values.diagnosis ?? cells.diagnosis,
    role: options.role?.label ?? cells.role,
    locationId: options.locationId?.label ?? cells.location,
    attendingName: values.attendingName ?? cells.attending,
    patientCode: values.patientCode,
    eye: formatFieldValue('eye', values.eye),
    complicationKeys: formatFieldValue('complicationKeys', values.complicationKeys),
    privateNote: values.privateNote,
  };
}
