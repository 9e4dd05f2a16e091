// The rows of More that depend on a permission.

const ROLE_LINKS = [
  {title: 'Inbox', icon: 'inbox-outline', screenName: 'Inbox', permission: 'answer_feedback'},
  {title: 'Supervised cases', icon: 'notebook-outline', screenName: 'SupervisedCases', permission: 'answer_feedback'},
  {title: 'Feedback review', icon: 'message-star-outline', screenName: 'FeedbackReview', permission: 'review_feedback'},
  {title: 'Reports', icon: 'file-chart-outline', screenName: 'Reports', permission: 'view_program'},
  {title: 'Program', icon: 'cog-outline', screenName: 'Program', permission: 'manage_program'},
  {title: 'Your fellowship log', icon: 'notebook-outline', screenName: 'Cases', permission: 'sync_own_log'},
  {title: 'Your fellowship stats', icon: 'chart-box-outline', screenName: 'Stats', permission: 'sync_own_log'},
  {title: 'Activity history', icon: 'history', screenName: 'ActivityHistory', permission: 'sync_own_log'},
  {title: 'Signed log', icon: 'check-decagram-outline', screenName: 'SignedLog', permission: 'sync_own_log'},
  {title: 'Case feedback', icon: 'message-text-outline', screenName: 'CaseFeedback', permission: 'sync_own_log'},
  {title: 'Sync', icon: 'cloud-sync-outline', screenName: 'SyncStatus', permission: 'sync_own_log'},
  {title: 'Break room', icon: 'gamepad-variant-outline', screenName: 'BreakRoom', permission: 'play_games'},
];

/** Returns the links that `permissions` allow, except those whose screen is already in `menuNames`. */
export function listRoleLinks(permissions, menuNames) {
  return ROLE_LINKS.filter((link) => permissions.includes(link.permission) && !menuNames.includes(link.screenName));
}
