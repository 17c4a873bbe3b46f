import { z } from 'zod';

import { filledText } from '../api/api.model.ts';
import { titleSummarySchema } from '../titles/title.model.ts';

const MAX_QUERY_LENGTH = 200;

export const searchQuerySchema = z.object({ q: filledText(MAX_QUERY_LENGTH) });

const searchResultSchema = z.object({
  title: titleSummarySchema,
  /** The name that matched, where that is not the one shown. */
  matchedName: z.string().nullable(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

/** The reply of `GET /search?q=`, best first, and of `GET /search/popular`. */
export const searchReplySchema = z.object({ results: z.array(searchResultSchema) });
export type SearchReply = z.infer<typeof searchReplySchema>;

/** The reply of `GET /genres`, most watched first. */
export const genresReplySchema = z.object({ genres: z.array(z.string()) });
export type GenresReply = z.infer<typeof genresReplySchema>;
