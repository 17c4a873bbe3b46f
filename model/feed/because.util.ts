import type { RatedTitle } from './feed.model.ts';

const LOVED = 8;

export const becauseLine = ({ name, rating }: RatedTitle): string =>
  `Because you ${rating >= LOVED ? 'loved' : 'liked'} ${name}`;
