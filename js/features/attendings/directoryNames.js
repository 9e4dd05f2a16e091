// Lookups of a typed name in `directory`, a GET /attendings response.
import {normalizeName} from '../../domain/text/attendingNames';

export function findUnlinkedName(name, directory) {
  const variant = normalizeName(name);
  return directory.unlinkedNames.find((unlinkedName) => unlinkedName.variant === variant);
}

/** Returns the faculty member who has `name` as a variation, or undefined. */
export function findNameOwner(name, directory) {
  const variant = normalizeName(name);
  return directory.faculty.find((member) => member.variations.some((variation) => variation.variant === variant));
}

export const validateName = (name) => (normalizeName(name) ? undefined : 'Enter a name.');

export function validateUnlinkedName(name, directory) {
  const owner = findNameOwner(name, directory);
  return owner ? `This name is already linked to ${owner.name}.` : validateName(name);
}
