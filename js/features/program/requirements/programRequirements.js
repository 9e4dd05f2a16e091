// The requirements that a director defines by procedures and steps.
import {v4 as createUuid} from 'uuid';
import {PROGRAM_BODY} from '../../../domain/operations/requirementKeys';
import {foldText} from '../../../domain/text/text';

export const MAX_PROGRAM_REQUIREMENT_COUNT = 20;
export const MAX_LABEL_LENGTH = 40;

export const isProgramRequirement = ({body}) => body === PROGRAM_BODY;

/** Gives an item of the API's `programItems` the fields that the editor's other rows have. */
export const buildEditableRequirement = (item) => ({...item, body: PROGRAM_BODY, isTracked: true});

export const buildBlankRequirement = () =>
  buildEditableRequirement({
    key: `program-${createUuid()}`,
    label: '',
    minimum: 10,
    role: 'primary',
    procedureIds: [],
    stepKeys: [],
  });

const normalizeLabel = (label) => foldText(label).trim().replace(/\s+/g, ' ');

/** Returns the error message for `label`, or undefined if it is valid. */
export function validateLabel(label, otherRequirements) {
  const normalizedLabel = normalizeLabel(label);
  if (!normalizedLabel) {
    return 'Enter a name.';
  }
  const isUsed = otherRequirements.some((other) => normalizeLabel(other.label) === normalizedLabel);
  return isUsed ? 'Another requirement has this name.' : undefined;
}
