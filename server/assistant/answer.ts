import type { Checkpoint } from '../../model/shield/shield.model.ts';
import type { Context } from '../context.ts';
import type { Viewer } from '../profile/profile.tables.ts';

export interface Asking {
  ctx: Context;
  viewer: Viewer;
  message: string;
  /** Sends the next piece of the answer. */
  say: (text: string) => void;
}

/** What is stored with an answer's text. */
export interface AnswerFacts {
  opensAfter?: Checkpoint[];
  withheld?: boolean;
  shownTitleIds?: string[];
}

export interface Answer extends AnswerFacts {
  text: string;
}
