import { confirmReminder, reminderKindFor } from '../../model/reminders/reminder.util.ts';
import { countOf } from '../../model/titles/title-label.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { Refusal } from '../http/refusal.ts';
import { readReminders, setReminder } from '../reminders/reminders.service.ts';
import type { Answer, Asking } from './answer.ts';

const MOST_LISTED = 5;

/** A series that is over stands for its next season, if one is on the way. */
function stillToAir({ ctx }: Asking, title: CatalogTitle): CatalogTitle {
  const catalog = ctx.catalog.current;
  const sequels = catalog.franchise(catalog.placement(title.id).franchiseId).filter(({ id }) => {
    const { role, requires } = catalog.placement(id);
    return role === 'main' && requires.includes(title.id);
  });
  return [title, ...sequels].find((candidate) => reminderKindFor(candidate, ctx.now())) ?? title;
}

export async function remindAnswer(asking: Asking, title: CatalogTitle): Promise<Answer> {
  const { ctx, viewer } = asking;
  try {
    const titleId = stillToAir(asking, title).id;
    const reminder = await setReminder(ctx, viewer.uid, { titleId, enabled: true });
    const muted = viewer.mutedReminders
      ? " Reminders are muted, though: unmute them in this chat's settings."
      : '';
    return { text: confirmReminder(reminder) + muted };
  } catch (error) {
    if (error instanceof Refusal) return { text: error.message };
    throw error;
  }
}

/** Never says that reminders have stopped while the one that the viewer meant may still be on. */
export async function stopReminders(
  asking: Asking,
  title: CatalogTitle | undefined,
  isNamed: boolean,
): Promise<Answer> {
  const { ctx, viewer, message } = asking;
  const on = (await readReminders(ctx, viewer.uid)).map((reminder) => reminder.title);
  if (!on.length) return { text: 'You have no reminders on.' };
  const stop = (titleId: string): ReturnType<typeof setReminder> =>
    setReminder(ctx, viewer.uid, { titleId, enabled: false });

  if (!isNamed && /\b(?:all|every)\b/i.test(message)) {
    for (const { id } of on) await stop(id);
    return { text: `I ended ${countOf(on.length, 'reminder')}.` };
  }
  const meantIds = title ? [title.id, stillToAir(asking, title).id] : [];
  const meant =
    on.find(({ id }) => meantIds.includes(id)) ?? (!isNamed && on.length === 1 ? on[0] : undefined);
  if (meant) return { text: confirmReminder(await stop(meant.id)) };
  const names = on
    .slice(0, MOST_LISTED)
    .map(({ name }) => name)
    .join(', ');
  return {
    text: `Reminders are on for ${names}${on.length > MOST_LISTED ? ' and more' : ''}. Name one to stop, or say “stop all reminders”.`,
  };
}
