import {describeSurgeons} from './surgeonNames';

const ATTENDINGS = [
  {name: 'Ada Okafor', variations: ['ada okafor', 'okafor']},
  {name: 'Alex Kim', variations: ['alex kim', 'kim']},
  {name: 'Jo Kim', variations: ['jo kim']},
];

test.each([
  ['unique surnames', 'Dr. Okafor', [], 'Raman with Okafor'],
  ['two attendings with one surname', 'Dr. Kim', [], 'Raman with Alex Kim'],
  ['two fellows with one surname', 'Dr. Okafor', ['Dev Raman'], 'Maya Raman with Okafor'],
])('a case is described unambiguously with %s', (_description, attendingName, fellowNames, expected) => {
  expect(describeSurgeons([{fellowName: 'Maya Raman', attendingName}], fellowNames, ATTENDINGS)).toEqual([expected]);
});
