// Short names for the types in schema.d.ts, which `npm run generate:api` writes from the server's OpenAPI file.

/** @typedef {import('./schema').paths} Paths */
/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @template {keyof Paths} Path
 * @typedef {Paths[Path]['get']['responses'][200]['content']['application/json']} GetResponse
 */

export {};
