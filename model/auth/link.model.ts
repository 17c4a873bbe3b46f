import { z } from 'zod';

const CODE = /^[\w-]{43}$/;
export const linkCodeSchema = z.string().regex(CODE, 'is not the code of a sign-in link');

/** What opening a link does: make the server's owner, make an account, or open an account that exists. */
export const linkKindSchema = z.enum(['owner', 'invitation', 'device']);
export type LinkKind = z.infer<typeof linkKindSchema>;

export const issuedLinkSchema = z.object({ url: z.string(), expiresAt: z.string() });
export type IssuedLink = z.infer<typeof issuedLinkSchema>;

/** `name` is that of the account which a device link opens. */
export const linkPreviewSchema = z.object({ kind: linkKindSchema, name: z.string().nullable() });
export type LinkPreview = z.infer<typeof linkPreviewSchema>;

/** The code is in the fragment, which no server, proxy or link preview is sent. */
export const linkOf = (origin: string, code: string): string => `${origin}/join#${code}`;

/** The code in a pasted or scanned link, also with words around it. */
export const codeInLink = (text: string): string | undefined => /\/join#([\w-]{43})(?![\w-])/.exec(text)?.[1];
