export const isFacultyRole = (role) => role === 'attending' || role === 'director';
