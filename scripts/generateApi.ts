import { readFile, writeFile } from 'node:fs/promises';
import generateTypes, { astToString, type OpenAPI3 } from 'openapi-typescript';

const HEADER = '// Generated from server/openapi.json by `npm run api:generate`. Do not edit.\n\n';

const document = JSON.parse(await readFile('server/openapi.json', 'utf8')) as OpenAPI3 & { 'x-catalog': object };

const types = await generateTypes(document, {
  defaultNonNullable: false,
  rootTypes: true,
  rootTypesNoSchemaPrefix: true,
});
await writeFile('src/domain/generated/api.ts', HEADER + astToString(types));

const constants = Object.entries(document['x-catalog']).map(
  ([name, value]) => `export const ${name} = ${JSON.stringify(value, null, 2)} as const;\n`,
);
await writeFile('src/domain/generated/catalog.ts', HEADER + constants.join('\n'));
