const VARIATION = {id: 'variation-1', variant: 'ada okafor', name: 'Dr. Ada Okafor', caseCount: 40, requestCount: 2};

/** A GET /attendings response. */
export const DIRECTORY = {
  unlinkedNames: [
    {variant: 'okafer', name: 'Dr Okafer', caseCount: 12, requestCount: 1, suggestedMemberIds: ['okafor']},
    {variant: 'jl', name: 'JL', caseCount: 1, requestCount: 0, suggestedMemberIds: []},
  ],
  faculty: [
    {id: 'okafor', name: 'Ada Okafor', status: 'active', caseCount: 40, variations: [VARIATION]},
    {id: 'munoz', name: 'Luis Muñoz', status: 'active', caseCount: 0, variations: []},
    {
      id: 'lee',
      name: 'Pat Lee',
      status: 'no_account',
      caseCount: 7,
      variations: [{id: 'variation-2', variant: 'pat lee', name: 'Pat Lee', caseCount: 7, requestCount: 0}],
    },
  ],
  admissions: [
    {kind: 'joined', memberId: 'patricia', fullName: 'Patricia Lee', email: 'pat@example.org', claimedMemberId: 'lee'},
  ],
};
