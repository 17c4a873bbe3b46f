import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { Mood } from '@/model/mood/mood.model';

export const MOOD_LOOKS: Record<Mood, { name: string; hint: string; icon: IconName; tone: Tone }> = {
  cozy: { name: 'Cozy', hint: 'Warm and gentle', icon: 'local-cafe', tone: 'mixed' },
  hype: { name: 'Hype', hint: 'Fast and loud', icon: 'bolt', tone: 'filler' },
  sad: { name: 'Sad', hint: 'A good cry', icon: 'water-drop', tone: 'accent' },
  funny: { name: 'Funny', hint: 'Just laughs', icon: 'sentiment-very-satisfied', tone: 'canon' },
  dark: { name: 'Dark', hint: 'Grim and tense', icon: 'dark-mode', tone: 'neutral' },
  thoughtful: { name: 'Thoughtful', hint: 'Big ideas', icon: 'lightbulb', tone: 'accent' },
};
