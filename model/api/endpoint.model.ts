import type { z } from 'zod';

export type Access = 'public' | 'viewer' | 'curator' | 'owner';

/** One call of the API. The server's route, the OpenAPI document and the app's client all come from this. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`. Each `:name` is a field of `params`. */
  path: `/${string}`;
  /** Who may call it. Left out, any signed-in viewer may. */
  access?: Access;
  description?: string;
  params?: z.ZodType;
  query?: z.ZodType;
  /** JSON, or a file's bytes. */
  body?: z.ZodType | 'file';
  /** JSON, which is stripped to the schema's fields, or another kind of answer. */
  reply: z.ZodType | 'file' | 'events' | 'redirect';
}

export type Endpoints = Record<string, Endpoint>;

/** A part of an endpoint as its reader gets it, once parsed. */
export type Parsed<E extends Endpoint, Part extends keyof Endpoint> =
  E extends Record<Part, z.ZodType> ? z.output<E[Part]> : unknown;

/** An endpoint's path with its parameters filled in. */
export function pathOf({ path }: Endpoint, params: object = {}): string {
  const values = new Map(Object.entries(params));
  return path.replace(/:(\w+)/g, (_whole, name: string) => encodeURIComponent(values.get(name)));
}
