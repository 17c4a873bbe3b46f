import { quotesFor } from './quotes.util.ts';
import { sentencesOf } from './sentences.util.ts';
import type { Passage } from './story-index.util.ts';
import { VIEWING, VOCABULARY, type TalkScope } from './talk-vocabulary.ts';
import { isTalk, isVerdict, standsAlone } from './talk.util.ts';
import { termsIn } from './words.util.ts';

export interface GuardScope extends TalkScope {
  showNames: readonly string[];
  studios?: readonly string[];
}

/** A model's reply as a viewer may read it. */
export interface GuardedReply {
  /** Its sentences that say nothing of the story. */
  talk: string[];
  /** The watched text that its other sentences rest on. */
  quotes: Passage[];
  /** Whether any sentence was kept back. */
  isWithheld: boolean;
}

/** For talk and quotes together: about a phone's screen. */
const MOST_CHARACTERS = 790;

/** "Some Show is a classic" is about the show. After "the", or as one word, its name may be a thing or a hero in it. */
function withoutShowName(sentence: string, showNames: readonly string[]): string {
  return showNames
    .filter((name) => name.includes(' ') && !sentence.toLowerCase().includes(`the ${name.toLowerCase()}`))
    .reduce((text, name) => text.replaceAll(name, 'this show'), sentence);
}

/** A studio's whole name is no story's, though its words may be. */
const withoutStudios = (sentence: string, studios: readonly string[] = []): string =>
  studios
    .filter((name) => name.includes(' '))
    .reduce((text, name) => text.replaceAll(name, 'the studio'), sentence);

/** Parts a reply into talk, which is passed on, and story, of which no word is. */
export function guardReply(question: string, reply: string, scope: GuardScope): GuardedReply {
  const isPlainTalk = (sentence: string, before?: string): boolean =>
    isTalk(withoutStudios(withoutShowName(sentence, scope.showNames), scope.studios), scope, before);
  const sentences = sentencesOf(reply.replace(/[*_`#]/g, ''));
  const story: string[] = [];
  for (const [at, sentence] of sentences.entries())
    if (!isPlainTalk(sentence, story.length ? '' : sentences[at - 1])) story.push(sentence);
  // Beside the story, or after a question about it, "Yes" and "It is very sad" tell as much as the story does.
  const isStoryAsked = !sentencesOf(question).every((sentence) => isPlainTalk(sentence));
  const stands = (sentence: string): boolean =>
    isStoryAsked
      ? standsAlone(sentence) && !isVerdict(sentence)
      : !story.length ||
        standsAlone(sentence) ||
        /^this show /i.test(withoutShowName(sentence, scope.showNames));
  const talk = sentences.filter((sentence) => !story.includes(sentence) && stands(sentence));

  const termsOf = (texts: string[]): string[] =>
    texts
      .flatMap((text) => termsIn(withoutShowName(text, scope.showNames)))
      .filter((term) => !VIEWING.has(term));
  // An opinion that only failed to pass as talk rests on no passage, whatever everyday words it shares with one.
  const told = termsOf(story).some((term) => !VOCABULARY.has(term)) ? termsOf(story) : [];
  const asked = termsOf(isStoryAsked && story.length ? [question] : []);
  return {
    talk: [...new Set(talk)],
    quotes: quotesFor(scope, asked, told, MOST_CHARACTERS - talk.join(' ').length),
    isWithheld: talk.length < sentences.length,
  };
}
