/** The icon and tone of each status of a signature. */
export const STATUS_STYLES = {
  valid: {icon: 'check-decagram', tone: 'success'},
  superseded: {icon: 'history', tone: 'warning'},
  revoked: {icon: 'close-octagon', tone: 'error'},
};
