/** Each role as it follows "join as". */
export const ROLE_PHRASES = {
  fellow: 'a fellow',
  attending: 'an attending',
  coordinator: 'a coordinator',
  director: 'a program director',
};
