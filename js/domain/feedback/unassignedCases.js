// A case that its attending returned as "Not my case" counts toward no attending until it is assigned again.

/** The server's counts use the same key and name. A normalized name has no punctuation, so the key is distinct. */
export const UNASSIGNED_ATTENDING = {key: '(unassigned)', name: 'Unassigned'};

export const isUnassigned = (record) => Boolean(record.hasAttendingOverride) && !record.attendingMemberId;
