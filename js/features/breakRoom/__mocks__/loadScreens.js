/* eslint-env jest */
// Jest runs CommonJS, in which import() is unavailable.
export const loadScreens = jest.fn(async () => require('../screens'));
