// Checks the traffic of the stand-in server against server/openapi.json, so that it cannot drift from the real API.
import Ajv from 'ajv/dist/2020';
import openApiDocument from '../server/openapi.json';

// Formats are not checked, because fixtures use readable ids instead of UUIDs.
const ajv = new Ajv({strict: false, validateFormats: false, validateSchema: false, allErrors: true});
ajv.addSchema(openApiDocument, 'api');

const violations = [];

/** Returns and clears the violations so far. A thrown error would reach the app as a network failure. */
export const takeContractViolations = () => violations.splice(0);

function findOperation(method, pathname) {
  const matchesPath = (template) => new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname);
  const template = [pathname, ...Object.keys(openApiDocument.paths).filter(matchesPath)].find(
    (candidate) => openApiDocument.paths[candidate]?.[method],
  );
  return openApiDocument.paths[template]?.[method];
}

/** `description` is an OpenAPI request body or response. */
function listBodyErrors(description, text) {
  const schema = description?.content?.['application/json']?.schema;
  if (!schema) {
    return text ? ['has an unexpected body'] : [];
  }
  const validate = ajv.getSchema(`api${schema.$ref}`);
  return validate(JSON.parse(text || 'null')) ? [] : [ajv.errorsText(validate.errors)];
}

function listRequestErrors(operation, {searchParams}, text) {
  const parameters = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
  const unknownNames = [...searchParams.keys()].filter((key) => !parameters.some(({name}) => name === key));
  const missingParameters = parameters.filter(({name, required}) => required && !searchParams.has(name));
  return [
    ...unknownNames.map((name) => `has the unknown parameter ${name}`),
    ...missingParameters.map(({name}) => `lacks the parameter ${name}`),
    ...listBodyErrors(operation.requestBody, text),
  ];
}

function listResponseErrors({responses}, response, text) {
  if (response.status === 204) {
    return responses[204] ? [] : ['has the undeclared status 204'];
  }
  // Any other response that is not JSON stands for a proxy's.
  if (!response.headers.get('Content-Type')?.startsWith('application/json')) {
    return [];
  }
  return listBodyErrors(responses[response.status] ?? responses.default, text);
}

/** Returns a `fetch` that records each request and response that the OpenAPI file does not allow. */
export function checkApiContract(fetch) {
  return async (request) => {
    const url = new URL(request.url);
    const recordErrors = (part, errors) =>
      violations.push(...errors.map((error) => `${request.method} ${url.pathname} ${part}: ${error}`));
    const operation = findOperation(request.method.toLowerCase(), url.pathname);
    if (!operation) {
      recordErrors('request', ['matches no operation']);
      return fetch(request);
    }
    // Each body is read once and wrapped again, because a clone takes further turns of the event loop.
    const requestText = await request.text();
    recordErrors('request', listRequestErrors(operation, url, requestText));
    const {method, headers, signal} = request;
    const response = await fetch(new Request(url, {method, headers, signal, body: requestText || null}));
    const responseText = await response.text();
    recordErrors('response', listResponseErrors(operation, response, responseText));
    return new Response(responseText || null, response);
  };
}
