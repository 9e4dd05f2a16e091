/** The roster's columns, in order. `isDescending` is the direction in which a column sorts first. */
export const SORT_OPTIONS = [
  {key: 'name', label: 'Name', isDescending: false, description: 'A to Z'},
  {key: 'cases', label: 'Cases', isDescending: true, description: 'Most first'},
  {key: 'progress', label: 'Requirements', isDescending: true, description: 'Most complete first'},
  {key: 'paceGap', label: 'Pace', isDescending: true, description: 'Furthest behind first'},
  {key: 'dailyStreak', label: 'Daily streak', isDescending: true, description: 'Longest first'},
  {key: 'weeklyStreak', label: 'Weekly streak', isDescending: true, description: 'Longest first'},
];
