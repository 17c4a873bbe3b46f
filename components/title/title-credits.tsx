import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import type { TitleDetail } from '@/model/titles/title.model';

const SHOWN_ACTORS = 12;
const SHOWN_NAMES = 4;

export function TitleCredits({ title }: { title: TitleDetail }) {
  // Some catalogues write a person as "Family, Given", so commas cannot part a cast.
  const credits = [
    { label: title.studios.length > 1 ? 'Studios' : 'Studio', detail: title.studios.join(' · ') },
    { label: 'Cast', detail: title.voiceActors.slice(0, SHOWN_ACTORS).join(' · ') },
    { label: 'Genres', detail: title.genres.join(' · ') },
    {
      label: 'Names',
      detail: [...new Set([title.name, title.originalName, ...title.altNames])]
        .slice(0, SHOWN_NAMES)
        .join('\n'),
    },
  ];
  return (
    <Group rows>
      {credits
        .filter(({ detail }) => detail)
        .map((credit) => (
          <Row key={credit.label} {...credit} />
        ))}
    </Group>
  );
}
