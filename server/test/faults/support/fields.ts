import { readFile } from 'node:fs/promises';

const openApi = JSON.parse(await readFile(new URL('../../../openapi.json', import.meta.url), 'utf8'));

/** Resolves references and unions, without the null variant. */
function listVariants(schema) {
  if (schema.$ref) {
    return listVariants(openApi.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  const variants = (schema.anyOf ?? schema.oneOf)?.flatMap(listVariants) ?? [schema];
  return variants.filter(variant => variant.type !== 'null');
}

function listChildSchemas({ properties = {}, items }, value) {
  return items ? Array.from({ length: value?.length || 1 }, (_, index) => [index, items]) : Object.entries(properties);
}

/** Returns `{ path, schema, validValue }` for `value` and for every field that `schema` declares in it, present or not. */
export function listFields(schema, value, path) {
  return listVariants(schema).flatMap(variant => [
    { path, schema: variant, validValue: value },
    ...listChildSchemas(variant, value).flatMap(([key, child]) => listFields(child, value?.[key], [...path, key])),
  ]);
}

export function getOperation(route) {
  const [method, path] = route.split(' ');
  const { parameters = [], requestBody } = openApi.paths[path][method.toLowerCase()];
  return { parameters, bodySchema: requestBody?.content['application/json'].schema };
}

/** The `path` of each field starts with `path`, `query` or `body`. */
export function listRequestFields({ route, body }) {
  const { parameters, bodySchema } = getOperation(route);
  return [
    ...parameters.flatMap(parameter => listFields(parameter.schema, undefined, [parameter.in, parameter.name])),
    ...(bodySchema ? listFields(bodySchema, body, ['body']) : []),
  ];
}

/** Returns a copy of `target` with `value` at `path`. */
export function replaceField(target, [key, ...remainingPath], value) {
  const copy = typeof key === 'number' ? [...(target ?? [])] : { ...target };
  copy[key] = remainingPath.length === 0 ? value : replaceField(copy[key], remainingPath, value);
  return copy;
}
