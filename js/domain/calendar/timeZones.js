/** The time zones that a picker offers before a search, with their common names. */
export const COMMON_TIME_ZONE_LABELS = {
  'America/New_York': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Phoenix': 'Arizona Time',
  'America/Los_Angeles': 'Pacific Time',
  'America/Halifax': 'Atlantic Time',
  'America/Anchorage': 'Alaska Time',
  'Pacific/Honolulu': 'Hawaii Time',
};

/** 'America/Chicago' → "Central Time (Chicago)"; 'America/Sao_Paulo' → "Sao Paulo". */
export function formatTimeZone(name) {
  const city = name.split('/').pop().replace(/_/g, ' ');
  const commonLabel = COMMON_TIME_ZONE_LABELS[name];
  return commonLabel ? `${commonLabel} (${city})` : city;
}

/** -360 → "UTC−6"; 330 → "UTC+5:30". */
export function formatUtcOffset(offsetMinutes) {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}
