import { and, desc, eq, isNotNull } from 'drizzle-orm';

import type { AnswerPart } from '../../../model/assistant/answer-part.model.ts';
import { logWrite, progressWrite, shelfWrite } from '../../../model/list/list-edit.util.ts';
import { ratingSchema, type ListEdit, type Standing } from '../../../model/list/list.model.ts';
import { SHELF_NAMES, shelfOf } from '../../../model/list/shelf.util.ts';
import { airedEpisodes } from '../../../model/tags/episode.util.ts';
import { MAX_EPISODE, type CatalogTitle } from '../../../model/titles/title.model.ts';
import { summarize } from '../../../model/titles/title.util.ts';
import { Refusal } from '../../http/refusal.ts';
import { changeByHand, changeEntries, writeByHand } from '../../list/list-writer.ts';
import { standingsOf } from '../../list/list.service.ts';
import { chatMessages } from '../../thread/thread.tables.ts';
import { answer, noAnswer, quoted, say, suggest, type Answer } from '../answer.ts';
import type { Asking, AskingOf } from '../reading/asking.ts';
import { changesIn, isQuestion, strayWordsIn, type Change } from '../reading/changes.ts';
import { plainWords } from '../reading/spelling.ts';
import { describeStanding } from './my-list.ts';

const MOST_CHANGES = 5;

/** The write for a change with the words that report it, or only the words for why there is none. */
function editFor(
  { ctx, text }: Asking,
  title: CatalogTitle,
  before: Standing | null,
  change: Change,
): { edit?: ListEdit; words: string } {
  const { id: titleId, name } = title;
  const { shelf, rating } = change;
  if (shelf === 'removed')
    return before
      ? { edit: { op: 'remove', payload: { titleId } }, words: `Removed ${name} from your list.` }
      : { words: `${name} is not on your list.` };
  if (rating !== undefined && !ratingSchema.safeParse(rating).success)
    return { words: `A rating is a whole number from 1 to 10, as in ${quoted(`Rate ${name} 8`)}.` };
  // "Add it to my list" must not send a title that is under way back to Planned.
  if (
    shelf === 'planned' &&
    before &&
    !rating &&
    (before.status === 'planned' || !/\b(?:move|mark|set|back)\b/.test(text))
  )
    return { words: describeStanding(title, before) };

  const now = before?.progress ?? 0;
  const progress = change.progress?.(now, airedEpisodes(title, before?.furthest ?? 0, ctx.now()));
  if (progress !== undefined && progress > MAX_EPISODE)
    return { words: `${name} has no episode ${progress}.` };
  // Having watched an earlier episode again is no reason to lose the later ones.
  const isCorrection =
    /\b(?:only|actually|back to|set|put me|change|correct)\b|\bi(?:'m| am) (?:on|at)\b/.test(text);
  if (progress !== undefined && !shelf && !rating && (progress === now || (progress < now && !isCorrection)))
    return { words: `You've already logged ${name} up to episode ${now}.` };

  const logged =
    progress === undefined
      ? undefined
      : progress > now
        ? logWrite(title, before, progress)
        : isCorrection
          ? progressWrite(titleId, before, progress)
          : undefined;
  const payload = {
    titleId,
    ...logged?.payload,
    ...(shelf && shelfWrite(titleId, shelf).payload),
    ...(rating && { rating }),
  };
  const words = [
    logged &&
      (progress! > now
        ? `Logged ${name} up to episode ${progress}.`
        : `Set ${name} back to episode ${progress}.`),
    shelf && `${before ? 'Moved' : 'Added'} ${logged ? 'it' : name} to ${SHELF_NAMES[shelf]}.`,
    rating && `Rated ${logged || shelf ? 'it' : name} ${rating} out of 10.`,
  ];
  const isSame =
    before && !logged && (!shelf || shelf === shelfOf(before)) && (!rating || rating === before.rating);
  if (isSame) return { words: describeStanding(title, before) };
  return { edit: { op: logged?.op ?? 'list', payload } as ListEdit, words: words.filter(Boolean).join(' ') };
}

async function apply(asking: Asking, title: CatalogTitle, change: Change): Promise<AnswerPart> {
  const { ctx, viewer } = asking;
  const before = (await standingsOf(ctx.db, viewer.uid, [title.id])).get(title.id) ?? null;
  const { edit, words } = editFor(asking, title, before, change);
  if (!edit) return say(words);
  try {
    return {
      type: 'change',
      text: words,
      title: summarize(title),
      writeId: await writeByHand(ctx, viewer.uid, edit),
    };
  } catch (error) {
    if (error instanceof Refusal) return say(error.message, 'I changed nothing.');
    throw error;
  }
}

/** After a rating, "change it to 8" gives another rating, and no episode. */
function asCorrection({ text, earlier }: Asking): string {
  const number = /^[^\d]*\b(?:it|that)\b[^\d]*\b(\d+)\W*$/.exec(text)?.[1];
  const last = plainWords(earlier?.messages.at(-1) ?? '');
  const wasOfRating = /\b(?:rat(?:e|ed|ing)|scored?|g[ia]ve)\b|\/ ?10/.test(last);
  const isRating = number && wasOfRating && !/\bepisode/.test(`${last} ${text}`) && changesIn(text).length;
  return isRating ? `rate it ${number}` : text;
}

export async function changeAnswer(asking: AskingOf): Promise<Answer> {
  const { title, named, mentions, text, isEllipsis, strange } = asking;
  const changes = isQuestion(text) || isEllipsis ? [] : changesIn(asCorrection(asking));
  // A word that is not understood may be the title that was meant.
  const [stray] = named.length
    ? []
    : [...strayWordsIn(text), ...(/\b(?:it|this)\b/.test(text) ? [] : strange.map(({ typed }) => typed))];
  if (!changes.length || stray) {
    return noAnswer(
      say(
        stray && changes.length
          ? `I changed nothing, since I can't tell whether ${quoted(stray)} is a title.`
          : "I changed nothing. Tell me outright, and I'll do it.",
      ),
      suggest(
        `Log the next episode of ${title.name}`,
        `Mark ${title.name} as completed`,
        `Drop ${title.name}`,
      ),
    );
  }
  const isPointed = !mentions.some((mention) => mention.title);
  const targets = changes.flatMap((change) =>
    (isPointed && named.length ? named : [named[change.titleAt] ?? title]).map((meant) => ({
      meant,
      change,
    })),
  );
  const parts: AnswerPart[] = [];
  for (const { meant, change } of targets.slice(0, MOST_CHANGES))
    parts.push(await apply(asking, meant, change));
  return answer(
    ...parts,
    targets.length > MOST_CHANGES &&
      say(`I make ${MOST_CHANGES} changes at a time, so the rest are not made.`),
  );
}

export async function undoAnswer({ ctx, viewer, text }: Asking): Promise<Answer> {
  const [last] = await ctx.db
    .select({ parts: chatMessages.parts })
    .from(chatMessages)
    .where(and(eq(chatMessages.uid, viewer.uid), isNotNull(chatMessages.topic)))
    .orderBy(desc(chatMessages.id))
    .limit(1);
  const changes = last?.parts?.filter((part) => part.type === 'change') ?? [];
  if (!changes.length || isQuestion(text))
    return noAnswer(say('I took nothing back. Each change that I make has its own Undo, for a week.'));
  const undos = changes.map(({ title, writeId }) =>
    changeByHand(ctx, writeId, { op: 'undo', payload: { titleId: title.id, writeId } }, ctx.now().getTime()),
  );
  await ctx.db.transaction((tx) => changeEntries(tx, viewer.uid, undos));
  return answer(say(...changes.map((change) => `Undone: ${change.text}`)));
}
