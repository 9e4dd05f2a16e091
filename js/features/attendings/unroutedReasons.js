export function describeUnroutedReason({reason, typedName}) {
  const descriptions = {
    no_match: `“${typedName}” matches no one`,
    returned: `Logged with “${typedName}”, returned as “Not my case”`,
    no_account: `“${typedName}” has no account yet`,
    unsubscribed: `“${typedName}” has no account and stopped request emails`,
    inactive: `“${typedName}” isn’t an active attending`,
  };
  return descriptions[reason];
}
