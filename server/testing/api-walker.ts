// Builds a valid call for every operation of the OpenAPI document, so that a test covers routes added later.
import assert from 'node:assert/strict';

import type { ApiClient, Reply } from './api-client.ts';

export interface Operation {
  /** `GET /titles/{id}`. */
  name: string;
  method: string;
  template: string;
  access: 'public' | 'viewer' | 'curator' | 'owner';
  parameters: { name: string; in: string; required?: boolean; schema: any }[];
  bodySchema: any;
}

/** Values by field name. A path's `{id}` is looked up with the segment before it, as `titles.id`. */
export type Fields = Record<string, unknown>;

export interface Call {
  method: string;
  path: string;
  body: unknown;
}

export async function operationsOf(client: ApiClient): Promise<Operation[]> {
  const { paths } = await client.get('/openapi.json');
  return Object.entries<Record<string, any>>(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => {
      const template = path.replace(/^\/api/, '');
      return {
        name: `${method.toUpperCase()} ${template}`,
        method: method.toUpperCase(),
        template,
        access: operation['x-access'],
        parameters: operation.parameters ?? [],
        bodySchema: operation.requestBody?.content['application/json']?.schema,
      };
    }),
  );
}

const FORMATS = { date: '2999-01-01', 'date-time': '2999-01-01T00:00:00.000Z', uri: 'https://example.test/' };

function sample(schema: any, fields: Fields, name = ''): unknown {
  if (name in fields) return fields[name];
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return sample(choice, fields);
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  if (schema.type === 'boolean') return true;
  if (schema.type === 'integer' || schema.type === 'number') return Math.max(1, schema.minimum ?? 1);
  if (schema.type === 'array') return [sample(schema.items, fields)];
  if (schema.type !== 'object') return FORMATS[schema.format] ?? 'sample';
  const wanted = Object.keys(schema.properties ?? {}).filter(
    (key) => schema.required?.includes(key) || key in fields,
  );
  return Object.fromEntries(wanted.map((key) => [key, sample(schema.properties[key], fields, key)]));
}

/** Fills what is required from the schemas, and what is optional only from `fields`. `fields.body` replaces the body. */
export function buildCall({ method, template, parameters, bodySchema }: Operation, fields: Fields): Call {
  let path = template;
  const query = new URLSearchParams();
  for (const { name, in: place, required, schema } of parameters) {
    const qualified = `${new RegExp(`([\\w-]+)/\\{${name}\\}`).exec(template)?.[1]}.${name}`;
    const value = String(sample(schema, fields, qualified in fields ? qualified : name));
    if (place === 'path') path = path.replace(`{${name}}`, encodeURIComponent(value));
    else if (required || name in fields) query.set(name, value);
  }
  const body = fields.body ?? (bodySchema && sample(bodySchema, fields));
  return { method, path: query.size ? `${path}?${query}` : path, body };
}

/** Fails on a reply that shows the call never reached the route's own work. */
export function assertReached(operation: Operation, { status, body }: Reply, expected?: number): void {
  assert.ok(
    status < 300 || status === expected,
    `${operation.name} could not be called: ${status} ${JSON.stringify(body)}. Give it a sample in server/testing/api-samples.ts.`,
  );
}
