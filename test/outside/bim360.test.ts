import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Ajv from 'ajv';
import { beforeAll, expect, test } from 'vitest';
import { parse } from 'yaml';
import { createApsClient } from '../../plugins/bim360/aps-client';
import { DocsFolder } from '../../plugins/bim360/docs-folder';
import { startBim360StandIn } from '../stand-ins/bim360';
import { DATA_DIRECTORY } from './data-directory';

/** Autodesk's OpenAPI descriptions. */
const DESCRIPTIONS = ['authentication', 'datamanagement', 'oss'].map((name) =>
  parse(readFileSync(join(DATA_DIRECTORY, 'bim360', `${name}.yaml`), 'utf8')),
);
const AJV_OPTIONS = { strict: false, validateSchema: false, validateFormats: false };
const bodyValidator = new Ajv(AJV_OPTIONS);
const queryValidator = new Ajv({ ...AJV_OPTIONS, coerceTypes: 'array' });

let requests;

beforeAll(async () => {
  const docs = await startBim360StandIn();
  const folder = new DocsFolder(await createApsClient(docs.settings), docs.settings);
  await folder.uploadFile('Pavilion.ifc', 'first version');
  await folder.uploadFile('Pavilion.ifc', 'second version');
  await folder.downloadFile('Pavilion.ifc');
  requests = docs.requests;
  return docs.stop;
});

function findOperation({ method, url }) {
  for (const { paths, components } of DESCRIPTIONS) {
    for (const [template, pathItem] of Object.entries(paths)) {
      const operation = pathItem[method.toLowerCase()];
      if (!operation || !new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(url.pathname)) continue;
      const parameters = [...(pathItem.parameters ?? []), ...(operation.parameters ?? [])].map((parameter) =>
        parameter.$ref ? components.parameters[parameter.$ref.split('/').at(-1)] : parameter,
      );
      return { ...operation, parameters, components };
    }
  }
  throw new Error(`No description has ${method} ${url.pathname}.`);
}

function listSchemaErrors(validator, schema, components, value) {
  return validator.validate({ ...schema, components }, value) ? [] : [validator.errorsText()];
}

function listParameterErrors(request) {
  const { parameters, components } = findOperation(request);
  const query = request.url.searchParams;
  const queryParameters = parameters.filter((parameter) => parameter.in === 'query');
  const querySchema = {
    properties: Object.fromEntries(queryParameters.map(({ name, schema }) => [name, schema])),
    additionalProperties: false,
  };
  const missingNames = parameters
    .filter(
      (parameter) =>
        parameter.required && { query, header: request.headers }[parameter.in]?.has(parameter.name) === false,
    )
    .map(({ name }) => name);
  return missingNames.concat(
    listSchemaErrors(queryValidator, querySchema, components, Object.fromEntries(query)),
  );
}

function listBodyErrors(request) {
  const { requestBody, components } = findOperation(request);
  const [contentType] = request.headers.get('Content-Type').split(';');
  const { schema } = requestBody.content[contentType];
  if (contentType.endsWith('json'))
    return listSchemaErrors(bodyValidator, schema, components, JSON.parse(request.body));
  // The description calls `scope` a space-separated list, but gives it the schema of one scope.
  const form = Object.fromEntries(new URLSearchParams(request.body));
  return form.scope
    .split(' ')
    .flatMap((scope) => listSchemaErrors(bodyValidator, schema, components, { ...form, scope }));
}

test('the command uses nine described operations', () => {
  expect(new Set(requests.map((request) => findOperation(request).operationId)).size).toBe(9);
});

test('every request has its required parameters, and only described ones', () => {
  expect(requests.flatMap(listParameterErrors)).toEqual([]);
});

test('every body matches its content type and schema', () => {
  expect(requests.filter(({ method }) => method === 'POST').flatMap(listBodyErrors)).toEqual([]);
});

test('the token has every scope that the operations need', () => {
  const requiredScopes = requests.flatMap(
    (request) => findOperation(request).security?.[0]['2-legged'] ?? [],
  );
  expect(new Set(new URLSearchParams(requests[0].body).get('scope').split(' '))).toEqual(
    new Set(requiredScopes),
  );
});

test('a body without a required member fails the same check', () => {
  const request = requests.find(({ url }) => url.pathname.endsWith('/items'));
  const body = JSON.stringify({ ...JSON.parse(request.body), included: undefined });
  expect(listBodyErrors({ ...request, body })).toEqual([expect.stringContaining('included')]);
});
