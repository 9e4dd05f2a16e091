import {useState} from 'react';
import {isSameValue} from '../../../domain/collections';
import {buildEditableRequirement, isProgramRequirement} from './programRequirements';

/**
 * Applies unsaved edits to `options`, the response of GET /program/requirements. An untracked starter requirement
 * stays in `requirements`, and a program's own is removed. `editedKeys` are the keys that differ from `options`.
 */
export function useEditedRequirements(options) {
  const [editsByKey, setEditsByKey] = useState({});
  const savedItems = options ? [...options.items, ...options.programItems.map(buildEditableRequirement)] : [];
  const savedByKey = Object.fromEntries(savedItems.map((item) => [item.key, item]));

  function isChanged(edit) {
    const saved = savedByKey[edit.key];
    return saved ? Object.keys(saved).some((field) => !isSameValue(saved[field], edit[field])) : edit.isTracked;
  }

  return {
    requirements: Object.values({...savedByKey, ...editsByKey}).filter(
      (item) => item.isTracked || !isProgramRequirement(item),
    ),
    editedKeys: Object.values(editsByKey)
      .filter(isChanged)
      .map(({key}) => key),
    setEdit: (requirement) => setEditsByKey({...editsByKey, [requirement.key]: requirement}),
  };
}
