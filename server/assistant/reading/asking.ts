import type { Standing } from '../../../model/list/list.model.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import type { Context } from '../../context.ts';
import type { Viewer } from '../../profile/profile.tables.ts';
import type { Topic } from '../../thread/thread.tables.ts';
import type { AbilityName } from './examples.ts';
import type { Mention } from './mentions.ts';

/** A message with a mark in place of each title, studio and actor that it names. */
export interface Marked {
  message: string;
  text: string;
  /** One for each mark, in order. */
  mentions: Mention[];
}

export interface Watching extends Standing {
  title: CatalogTitle;
}

/** The answer before, if it is recent enough to be followed up. */
export interface Earlier extends Topic {
  /** The titles that the latest list of them showed, in order. */
  shown: CatalogTitle[];
}

/** A message as it was understood, with all that an ability starts from. */
export interface Asking extends Marked {
  ctx: Context;
  viewer: Viewer;
  /** As it was typed. */
  sent: string;
  ability: AbilityName;
  /** Words that may be a name, but were not taken for a title. */
  strange: Mention[];
  /** The messages that this one adds to, oldest first. */
  refined: Marked[];
  /** Whether it only changes the subject of the message before: "and episode 58?" */
  isEllipsis: boolean;
  /** The title in question. */
  title: CatalogTitle | undefined;
  /** The titles that it names or points at, as opposed to those that go without saying. */
  named: CatalogTitle[];
  /** What is written as a title's name, though the catalogue has nothing like it. */
  unknownName: string | undefined;
  open: CatalogTitle | undefined;
  /** The current watch first. */
  watching: Watching[];
  earlier: Earlier | undefined;
  /** Titles that recent answers showed. */
  offeredIds: string[];
}

export type AskingOf = Asking & { title: CatalogTitle };
