import { describeMinutes, describeRange, describeState } from '../../../model/paths/path-label.util.ts';
import { followPath, type NodeProgress, type PathProgress } from '../../../model/paths/path.util.ts';
import { countOf, describeTitle } from '../../../model/titles/title-label.util.ts';
import type { TitleFormat, TitleSummary } from '../../../model/titles/title.model.ts';
import { ordersFor } from '../../catalog/story-orders.ts';
import { upNext } from '../../feed/up-next.ts';
import { viewerTasteOf } from '../../feed/viewer-taste.ts';
import { standingsOf } from '../../list/list.service.ts';
import { readPath } from '../../paths/paths.service.ts';
import { answer, card, link, listOf, say, suggest, type Answer } from '../answer.ts';
import type { Asking, AskingOf } from '../reading/asking.ts';
import { seasonNumberIn, seasonOf } from '../reading/title-in-question.ts';
import { picksAnswer } from './picks.ts';

const MOST_STEPS = 12;
/** A longer order is a plain list. */
const MOST_STEP_CARDS = 6;
const MOST_CARDS = 3;
const EXTRAS: [noun: string, asked: RegExp, formats: TitleFormat[]][] = [
  ['film', /\b(?:movie|film)s?\b/, ['movie']],
  ['extra', /\b(?:ovas?|oads?|specials?|extras?|side stor)/, ['ova', 'special', 'ona']],
];

async function pathOf({ ctx, viewer, title }: AskingOf): Promise<PathProgress & { main: NodeProgress[] }> {
  const nodes = (await readPath(ctx, viewer.uid, title.id)).nodes.filter(({ isApart }) => !isApart);
  const standings = await standingsOf(ctx.db, viewer.uid, [...new Set(nodes.map((node) => node.title.id))]);
  const progress = followPath(nodes, (id) => standings.get(id));
  // Arcs and extras cut a series into several nodes. What counts here is where another title comes between.
  const main = progress.nodes.filter(({ node }) => node.kind === 'required');
  const runs: NodeProgress[] = [];
  for (const step of main) {
    const last = runs.at(-1);
    if (last?.node.title.id !== step.node.title.id) runs.push(step);
    else runs[runs.length - 1] = { ...step, logged: last.logged, node: { ...last.node, to: step.node.to } };
  }
  return { ...progress, main: runs };
}

const isAhead = ({ state }: NodeProgress): boolean => state === 'open' || state === 'waiting';
const pathLink = ({ id }: TitleSummary): ReturnType<typeof link> =>
  link('Open the watch path', { to: 'path', titleId: id });

function nameOf({ node }: NodeProgress): string {
  const range = describeRange(node, node.title.episodeCount);
  return range ? `${node.title.name} (${range.toLowerCase()})` : node.title.name;
}

export async function orderAnswer(asking: AskingOf): Promise<Answer> {
  const { title, text } = asking;
  const { main, nodes } = await pathOf(asking);
  const extras = new Set(nodes.flatMap(({ node }) => (node.kind === 'required' ? [] : node.title.id))).size;
  const optional = extras > 0 && `${countOf(extras, 'other title')} on the path can be skipped.`;
  if (main.length < 2) {
    const only = main[0]?.node.title ?? title;
    return answer(
      say(`${only.name} is the whole main story, so start there.`, optional),
      card(only),
      extras > 0 && pathLink(title),
    );
  }
  const next = main.find(isAhead);
  const from =
    main.length > MOST_STEPS ? Math.max(0, Math.min(main.indexOf(next!) - 1, main.length - MOST_STEPS)) : 0;
  const lines = main
    .slice(from, from + MOST_STEPS)
    .map((step, at) => `${from + at + 1}. ${nameOf(step)}${isAhead(step) ? '' : ' ✓'}`);
  const stepCards = main.map((step, at) =>
    card(
      step.node.title,
      [
        `Step ${at + 1}`,
        describeRange(step.node, step.node.title.episodeCount),
        describeState(step) ?? describeTitle(step.node.title),
      ]
        .filter(Boolean)
        .join(' · '),
    ),
  );
  const further = main.length - from - lines.length;
  const seasons = new Set(main.flatMap(({ node }) => (node.title.format === 'tv' ? node.title.id : []))).size;
  return {
    ...answer(
      say(
        /\bhow many\b/.test(text)
          ? `The main story has ${seasons} TV series, in this order:`
          : 'Watch the main story in this order:',
      ),
      ...(main.length > MOST_STEP_CARDS ? [say(lines.join('\n'))] : stepCards),
      (further > 0 || optional) && say(further > 0 && `Then ${further} more.`, optional),
      pathLink(title),
    ),
    about: { titleId: next?.node.title.id },
  };
}

async function sequelsWaiting(asking: Asking): Promise<Answer> {
  const { ctx, viewer } = asking;
  const { items } = upNext(await viewerTasteOf(ctx, viewer), ctx.now(), await ordersFor(ctx, viewer.uid));
  if (!items.length) return picksAnswer(asking);
  return {
    ...answer(
      say('These go on from what you have finished.'),
      ...items.slice(0, MOST_CARDS).map(({ title, after }) => card(title, `after ${after}`)),
    ),
    about: { titleId: items[0].title.id },
  };
}

export async function nextAnswer(asking: Asking): Promise<Answer> {
  const { ctx, title, text, named } = asking;
  if (!title || (!named.length && /\bsequels\b|\bfor me\b/.test(text))) return sequelsWaiting(asking);
  const { main } = await pathOf({ ...asking, title });
  const season = seasonNumberIn(text);
  const seasonal = season ? seasonOf(ctx.catalog.current, title, season) : undefined;
  const isBehind =
    /\b(?:after|finished|done with|completed|seen|watched|wrapped(?: up)?) (?:TITLE |the )?(?:season|\w+ season)|\bseason \d+\b.*\b(?:next|then|now)\b/.test(
      text,
    );
  if (seasonal && !isBehind && seasonal !== title && !/\bor\b/.test(text))
    return {
      ...answer(
        say(`Season ${season} is ${seasonal.name}.`),
        card(seasonal, describeTitle(seasonal)),
        pathLink(title),
      ),
      about: { titleId: seasonal.id },
    };

  const anchor = (isBehind && seasonal) || title;
  const rest = main.slice(main.findIndex(({ node }) => node.title.id === anchor.id) + 1);
  const [next, then] = rest.filter(isAhead);
  if (!next) {
    const ended = rest.length
      ? `You've seen all the main story that follows ${anchor.name}.`
      : `The catalogue has no sequel to ${anchor.name}.`;
    return answer(say(ended), main.length > 1 && pathLink(title), suggest(`Something like ${anchor.name}`));
  }
  const state =
    next.state === 'waiting' && !next.logged
      ? ", which hasn't aired yet"
      : next.logged
        ? ', which you have started'
        : '';
  return {
    ...answer(
      say(`Next comes ${nameOf(next)}${state}.`, next.node.why, then && `After that, ${nameOf(then)}.`),
      card(next.node.title),
      pathLink(title),
    ),
    about: { titleId: next.node.title.id },
  };
}

function verdictOn({ node }: NodeProgress): string {
  const { name } = node.title;
  if (node.kind === 'required') return `${name} is required: it's part of the main story.`;
  return `You can skip ${name}: ${node.kind === 'recap' ? "it's a recap of what the series shows" : "it's an optional side story"}.`;
}

export async function skipAnswer(asking: AskingOf): Promise<Answer> {
  const { ctx, title, text, named } = asking;
  const { nodes } = await pathOf(asking);
  const nodeOf = ({ id }: TitleSummary): NodeProgress | undefined =>
    nodes.find(({ node }) => node.title.id === id);
  const [noun, , formats] = EXTRAS.find(([, asked]) => asked.test(text)) ?? [];
  const season = !noun && !named.length && seasonNumberIn(text);
  const meant = formats
    ? named.find(({ format }) => format && formats.includes(format))
    : (named.find(({ format }) => format !== 'tv') ??
      ((season && seasonOf(ctx.catalog.current, title, season)) || title));

  if (meant) {
    const step = nodeOf(meant);
    const verdict = step ? verdictOn(step) : `You can skip ${meant.name}: it's not on the main story's path.`;
    return {
      ...answer(say(verdict, step?.node.why), card(meant), pathLink(title)),
      about: { titleId: meant.id },
    };
  }
  // An extra's name can give the story away, so only the required ones are named.
  const kind = [...Map.groupBy(nodes, ({ node }) => node.title.id).values()]
    .map(([step]) => step)
    .filter(({ node }) => formats!.includes(node.title.format!));
  const required = kind
    .filter(({ node }) => node.kind === 'required')
    .sort((a, b) => Number(isAhead(b)) - Number(isAhead(a)));
  const optional = kind.length - required.length;
  if (!kind.length) return answer(say(`The path of ${title.name} has no ${noun}s.`), pathLink(title));
  if (!required.length) {
    const which = optional === 1 ? `the one ${noun}` : `all ${countOf(optional, noun!)}`;
    return answer(
      say(
        `You can skip ${which} on the path of ${title.name}. The main story goes on without ${optional === 1 ? 'it' : 'them'}.`,
      ),
      pathLink(title),
    );
  }
  const names = listOf(
    required.map(({ node }) => node.title.name),
    MOST_CARDS,
  );
  return {
    ...answer(
      say(
        `${names} ${required.length > 1 ? 'are' : 'is'} required, as part of the main story.`,
        optional > 0 && `You can skip ${countOf(optional, `other ${noun}`)}.`,
      ),
      ...required.slice(0, MOST_CARDS).map(({ node }) => card(node.title)),
      pathLink(title),
    ),
    about: { titleId: required[0].node.title.id },
  };
}

export async function franchiseTimeAnswer(asking: AskingOf): Promise<Answer> {
  const { total, essential, isEstimate, isPartial } = await pathOf(asking);
  const { name } = asking.title;
  const left = total
    ? `The main story on the path of ${name} has ${describeMinutes(essential, isEstimate)} left without filler, or ${describeMinutes(total, isEstimate)} with everything.`
    : `You've seen all that has aired on the path of ${name}.`;
  return answer(say(left, isPartial && 'More is to come, of unknown length.'), pathLink(asking.title));
}
