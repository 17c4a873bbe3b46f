import type { Context } from '../context.ts';
import { premisesUsing } from '../shield/premise-search.ts';
import type { Topic } from '../thread/thread.tables.ts';
import {
  helpAnswer,
  openAnswer,
  thanksAnswer,
  unknownTitleAnswer,
  whichTitleAnswer,
} from './abilities/chat.ts';
import {
  adviceAnswer,
  castAnswer,
  crewAnswer,
  factsAnswer,
  premiseAnswer,
  suitableAnswer,
  whereAnswer,
} from './abilities/facts.ts';
import { fillerAnswer, timeAnswer } from './abilities/filler.ts';
import { changeAnswer, undoAnswer } from './abilities/list-changes.ts';
import { shelfAnswer, standingAnswer, statsAnswer } from './abilities/my-list.ts';
import { nextAnswer, orderAnswer, skipAnswer } from './abilities/order.ts';
import { picksAnswer } from './abilities/picks.ts';
import { remindAnswer, remindersAnswer } from './abilities/reminders.ts';
import { airingAnswer, behindAnswer, weekAnswer, withAiring } from './abilities/schedule.ts';
import { futureAnswer, recapAnswer, storyAnswer } from './abilities/story.ts';
import type { Answer } from './answer.ts';
import type { Asking, AskingOf } from './reading/asking.ts';
import type { AbilityName } from './reading/examples.ts';
import { nameTablesOf } from './reading/name-tables.ts';

export { readMessage } from './reading/read-message.ts';

type Ability = (asking: Asking) => Answer | Promise<Answer>;

/** How many messages back a request for picks goes on being refined. */
const MOST_REFINED = 5;

const ofTitle =
  (ability: (asking: AskingOf) => Answer | Promise<Answer>, otherwise: Ability = whichTitleAnswer): Ability =>
  (asking) =>
    asking.title ? ability({ ...asking, title: asking.title }) : otherwise(asking);

/** One for each kind of message in the classifier's examples. */
const ABILITIES: Record<AbilityName, Ability> = {
  picks: picksAnswer,
  more: picksAnswer,
  again: helpAnswer,
  advice: ofTitle(adviceAnswer),
  order: ofTitle(orderAnswer),
  next: nextAnswer,
  skip: ofTitle(skipAnswer),
  airing: ofTitle(airingAnswer, weekAnswer),
  week: weekAnswer,
  behind: behindAnswer,
  facts: ofTitle(withAiring(factsAnswer)),
  cast: ofTitle(castAnswer),
  crew: ofTitle(crewAnswer),
  where: ofTitle(whereAnswer),
  premise: ofTitle((asking) =>
    /\bepisode \d/.test(asking.text) ? recapAnswer(asking) : premiseAnswer(asking),
  ),
  suitable: ofTitle(suitableAnswer),
  shelf: shelfAnswer,
  standing: ofTitle(withAiring(standingAnswer)),
  stats: statsAnswer,
  change: ofTitle(changeAnswer),
  undo: undoAnswer,
  remind: remindAnswer,
  reminders: remindersAnswer,
  filler: ofTitle(fillerAnswer),
  time: ofTitle(withAiring(timeAnswer)),
  recap: ofTitle(recapAnswer),
  story: ofTitle(storyAnswer),
  future: futureAnswer,
  help: helpAnswer,
  thanks: thanksAnswer,
  open: openAnswer,
};

export async function respond(asking: Asking): Promise<Answer & { topic: Topic }> {
  const { ability, unknownName, refined, message, title, open } = asking;
  const answer = unknownName ? unknownTitleAnswer(unknownName) : await ABILITIES[ability](asking);
  const messages = [...refined.map((earlier) => earlier.message), message];
  return {
    ...answer,
    topic: {
      ability,
      messages: [messages[0], ...messages.slice(1).slice(1 - MOST_REFINED)],
      openId: open?.id,
      titleId: answer.about?.titleId ?? title?.id,
      episodes: answer.about?.episodes,
    },
  };
}

/** Builds what the first message would otherwise wait for. */
export async function warmUp(ctx: Context): Promise<void> {
  await nameTablesOf(ctx.catalog.current);
  await premisesUsing(ctx, '');
}
