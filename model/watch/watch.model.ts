import { z } from 'zod';

import { filledText, idSchema, regionSchema, text } from '../api/api.model.ts';

export const MAX_LINKS = 20;
export const MAX_WATCH_TITLES = 100;

const regionsSchema = z.array(regionSchema).max(250);

export const serviceIdSchema = z.string().regex(/^[\p{L}\p{N}_]{1,60}$/u, 'is not the id of a service');

export const serviceEditSchema = z.object({
  name: filledText(60),
  /** Whether the service works only in `regions`, or everywhere except in them. */
  coverage: z.enum(['only', 'except']),
  regions: regionsSchema,
});

/** The body of `PUT /curator/services/:id`. `was` is the service as the curator found it, or null for a new one. */
export const serviceSaveSchema = serviceEditSchema.extend({
  was: serviceEditSchema.extend({ name: z.string() }).nullable().optional(),
});
export type ServiceSave = z.infer<typeof serviceSaveSchema>;

const serviceSchema = serviceEditSchema.extend({ id: z.string(), name: z.string() });
export type Service = z.infer<typeof serviceSchema>;

/** The reply of `GET /services`. */
export const serviceListSchema = z.object({
  services: z.array(serviceSchema.extend({ edited: z.boolean() })),
});
export type ServiceList = z.infer<typeof serviceListSchema>;

/** A name before an `@` would let an address pose as another site's. */
export const HTTPS_ADDRESS = /^https:\/\/[\w-]+(\.[\w-]+)+(:\d{1,4})?([/?#]\S*)?$/i;

export const linkEditSchema = z.object({
  service: serviceIdSchema,
  url: text(2000).trim().regex(HTTPS_ADDRESS, 'must be a full address that starts with https://'),
  /** Empty for a link that works wherever its service does. */
  regions: regionsSchema,
});

const savedLinksSchema = z.array(
  z.object({ service: z.string(), url: z.string(), regions: z.array(z.string()) }),
);

/** The body of `PUT /curator/links/:titleId`: all of the title's links, best first, and those that the curator found. */
export const linksEditSchema = z.object({
  links: z.array(linkEditSchema).max(MAX_LINKS),
  was: savedLinksSchema.optional(),
});
export type LinksEdit = z.infer<typeof linksEditSchema>;

/** The reply of `GET /curator/links/:titleId`. */
export const titleLinksSchema = z.object({
  titleName: z.string(),
  links: savedLinksSchema,
  edited: z.boolean(),
});
export type TitleLinks = z.infer<typeof titleLinksSchema>;

const watchLinkSchema = z.object({
  service: z.string(),
  serviceName: z.string(),
  url: z.string(),
  owned: z.boolean(),
});
export type WatchLink = z.infer<typeof watchLinkSchema>;

export const watchQuerySchema = z.object({
  titleIds: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(idSchema).max(MAX_WATCH_TITLES)),
});

const watchOptionsSchema = z.object({
  titleId: z.string(),
  /** The first is the one to open. */
  links: z.array(watchLinkSchema),
  /** For a title with no link: searches for it on the viewer's services. */
  searches: z.array(watchLinkSchema),
});
export type WatchOptions = z.infer<typeof watchOptionsSchema>;

/** The reply of `GET /watch`, in the order asked. */
export const watchReplySchema = z.object({ items: z.array(watchOptionsSchema) });
export type WatchReply = z.infer<typeof watchReplySchema>;
