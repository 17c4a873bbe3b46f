import { confirmReminder, reminderKindFor } from '../../../model/reminders/reminder.util.ts';
import { countOf } from '../../../model/titles/title-label.util.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import { byRelease } from '../../../model/titles/title.util.ts';
import { Refusal } from '../../http/refusal.ts';
import { readReminders, setReminder } from '../../reminders/reminders.service.ts';
import { setAllWatching } from '../../reminders/watching-reminders.ts';
import { answer, listOf, say, suggest, type Answer } from '../answer.ts';
import type { Asking } from '../reading/asking.ts';
import { isQuestion } from '../reading/changes.ts';
import { whichTitleAnswer } from './chat.ts';

const MOST_LISTED = 5;
const ORDERS = /\b(?:remind|notif|alert|ping|heads up|let me know|tell me (?:when|as soon|once))/;
/** The refusal must govern the reminding: "don't forget to remind me" asks for one. */
const STOP =
  /\b(?:stop|cancel|don't|do not|no more|no longer|off|remove|delete|disable|mute)(?: (?!forget)[\w']+){0,4} (?:remind|notif|alert|ping|let me know|tell me)|\b(?:reminder|notification|alert)s?\b.*\b(?:off|stop)\b/;
const ALL = /\b(?:all|every(?:thing)?)\b(?! (?:new |the )?episode)/;

/** A series that is over stands for its next season, if one is on the way. */
export function stillToAir({ ctx }: Asking, title: CatalogTitle): CatalogTitle {
  const catalog = ctx.catalog.current;
  const sequels = catalog
    .franchise(catalog.placement(title.id).franchiseId)
    .filter((other) => catalog.placement(other.id).role === 'main' && byRelease(title, other) < 0)
    .sort(byRelease);
  return [title, ...sequels].find((candidate) => reminderKindFor(candidate, ctx.now())) ?? title;
}

async function remindedTitles({ ctx, viewer }: Asking): Promise<{ id: string; name: string }[]> {
  return (await readReminders(ctx, viewer.uid)).map(({ title }) => title);
}

export async function remindersAnswer(asking: Asking): Promise<Answer> {
  const on = await remindedTitles(asking);
  const offer =
    asking.title &&
    reminderKindFor(asking.title, asking.ctx.now()) &&
    !on.some(({ id }) => id === asking.title?.id);
  return answer(
    say(
      on.length
        ? `Reminders are on for ${listOf(
            on.map(({ name }) => name),
            MOST_LISTED,
          )}.`
        : 'You have no reminders on.',
    ),
    suggest(offer && `Remind me about ${asking.title?.name}`, on.length > 1 && 'Stop all reminders'),
  );
}

/** Never says that reminders have stopped while the one that the viewer meant may still be on. */
async function stopReminders(asking: Asking): Promise<Answer> {
  const { ctx, viewer, text, title, named } = asking;
  const on = await remindedTitles(asking);
  const stop = (titleId: string): ReturnType<typeof setReminder> =>
    setReminder(ctx, viewer.uid, { titleId, enabled: false });
  if (on.length && !named.length && ALL.test(text)) {
    for (const { id } of on) await stop(id);
    await setAllWatching(ctx, viewer.uid, { enabled: false });
    return answer(say(`I ended ${countOf(on.length, 'reminder')}.`));
  }
  const meantIds = title ? [title.id, stillToAir(asking, title).id] : [];
  const meant =
    on.find(({ id }) => meantIds.includes(id)) ?? (!named.length && on.length === 1 ? on[0] : undefined);
  return meant
    ? answer(say(confirmReminder(await stop(meant.id))), suggest(`Remind me about ${meant.name}`))
    : remindersAnswer(asking);
}

export async function remindAnswer(asking: Asking): Promise<Answer> {
  const { ctx, viewer, title, named, text, isEllipsis, refined } = asking;
  const order = isEllipsis ? refined[0].text : text;
  if (isQuestion(order.replace(/ (?:when|once|whenever)\b/, '')) || !ORDERS.test(order))
    return remindersAnswer(asking);
  if (STOP.test(order)) return stopReminders(asking);
  const muted = viewer.mutedReminders && "Reminders are muted, though: unmute them in this chat's settings.";
  if (!named.length && ALL.test(text)) {
    await setAllWatching(ctx, viewer.uid, { enabled: true });
    return answer(
      say("You'll get a reminder for each new episode of all that you watch.", muted),
      suggest('Stop all reminders'),
    );
  }
  if (!title) return whichTitleAnswer(asking);
  try {
    const reminder = await setReminder(ctx, viewer.uid, {
      titleId: stillToAir(asking, title).id,
      enabled: true,
    });
    return answer(
      say(confirmReminder(reminder), muted),
      suggest(`Stop reminding me about ${reminder.title.name}`),
    );
  } catch (error) {
    if (error instanceof Refusal) return answer(say(error.message));
    throw error;
  }
}
