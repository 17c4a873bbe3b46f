import { Chip } from '@/components/ui/chip';

export function StreakChip({ streak }: { streak: number }) {
  return (
    <Chip
      icon="local-fire-department"
      tone={streak ? 'mixed' : 'neutral'}
      label={streak ? `${streak}-day streak` : 'No streak yet'}
    />
  );
}
