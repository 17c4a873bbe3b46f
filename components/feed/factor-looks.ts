import type { IconName } from '@/components/ui/icon';
import type { Factor } from '@/model/feed/feed.model';

export const FACTOR_LOOKS: Record<Factor, { name: string; icon: IconName }> = {
  genre: { name: 'Genre', icon: 'theater-comedy' },
  studio: { name: 'Studio', icon: 'brush' },
  voiceActor: { name: 'Voice actors', icon: 'mic' },
  regionalTrend: { name: 'Trend', icon: 'trending-up' },
};
