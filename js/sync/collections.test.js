import openApiDocument from '../../server/openapi.json';
import {COLLECTIONS} from './collections';

const {schemas} = openApiDocument.components;
const pulledCollections = Object.entries(schemas.PullPage.properties).filter(([, property]) => property.items);

test.each(pulledCollections)('the fields of %s are those of the server’s record', (collection, property) => {
  const {editableFields, otherPushedFields, serverFields} = COLLECTIONS[collection];
  const fields = ['id', 'updatedAt', 'deletedAt', ...editableFields, ...otherPushedFields, ...serverFields];
  const recordSchema = schemas[property.items.$ref.split('/').at(-1)];
  expect(fields.sort()).toEqual(Object.keys(recordSchema.properties).sort());
});
