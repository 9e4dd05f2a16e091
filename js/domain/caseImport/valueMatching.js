import {CASE_ROLE_LABELS, listOptions} from '../text/labels';
import {listWords} from './textKeys';

// Initials are omitted: "S" can mean surgeon or secondary, and "A" assistant or attending.
const ROLE_NAMES = {
  primary: ['primary', 'surgeon', 'primary surgeon'],
  assisting: [
    'assisting',
    'assist',
    'assistant',
    'assisted',
    'asst',
    'first assist',
    'first assistant',
    '1st assist',
    'assistant surgeon',
  ],
};

const getPhrase = (text) => listWords(text).join(' ');

export function listRoleCandidates(text) {
  return listOptions(CASE_ROLE_LABELS).filter(({value}) => ROLE_NAMES[value].includes(getPhrase(text)));
}

export function toLocationOption({id, name, archived}) {
  return {value: id, label: name, description: archived ? 'Archived' : undefined};
}

export function listLocationCandidates(text, locations) {
  const phrase = getPhrase(text);
  const exactMatches = locations.filter(({name}) => name === text);
  const matches =
    exactMatches.length > 0 ? exactMatches : locations.filter(({name}) => phrase && getPhrase(name) === phrase);
  return matches.map(toLocationOption);
}
