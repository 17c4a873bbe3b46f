import type { Airing, Seasons } from '../../model/seasons/season.model.ts';
import { shiftDay } from '../../model/time/local-day.util.ts';

export type WeekRow =
  /** `folded` counts the day's airings that are not shown. */
  { kind: 'day'; day: string; folded: number } | { kind: 'airing'; day: string; airing: Airing };

interface WeekView {
  today: string;
  isMine: (titleId: string) => boolean;
  onlyMine: boolean;
  /** Until then yesterday lists only the viewer's shows, so that today stays near the top. */
  isYesterdayOpen: boolean;
}

/** The days from yesterday on. A copy that was kept offline may hold earlier ones. */
export function weekRows(seasons: Pick<Seasons, 'yesterday' | 'week'>, view: WeekView): WeekRow[] {
  const yesterday = shiftDay(view.today, -1);
  return [seasons.yesterday, ...seasons.week]
    .filter(({ day }) => day >= yesterday)
    .flatMap(({ day, airings }): WeekRow[] => {
      const isFolded = day === yesterday && !view.isYesterdayOpen;
      const shown =
        view.onlyMine || isFolded ? airings.filter(({ title }) => view.isMine(title.id)) : airings;
      const folded = view.onlyMine ? 0 : airings.length - shown.length;
      if (!shown.length && !folded) return [];
      return [
        { kind: 'day', day, folded },
        ...shown.map((airing): WeekRow => ({ kind: 'airing', day, airing })),
      ];
    });
}
