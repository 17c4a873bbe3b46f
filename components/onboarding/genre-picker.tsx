import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ChoiceChip } from '@/components/ui/chip';
import { Inline } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { useGenres } from '@/hooks/use-search';

const SHOWN_AT_FIRST = 10;

interface GenrePickerProps {
  value: string[];
  onChange: (genres: string[]) => void;
}

export function GenrePicker({ value, onChange }: GenrePickerProps) {
  const query = useGenres();
  const [showAll, setShowAll] = useState(false);
  const toggle = (genre: string) =>
    onChange(value.includes(genre) ? value.filter((other) => other !== genre) : [...value, genre]);
  return (
    <QueryView
      query={query}
      empty={{
        when: ({ genres }) => !genres.length,
        icon: 'explore',
        title: 'No genres yet',
        message: 'This server has no catalogue. Skip for now.',
      }}
    >
      {({ genres }) => (
        <Inline wrap role="group" aria-label="Genres">
          {(showAll ? genres : genres.slice(0, SHOWN_AT_FIRST)).map((genre) => (
            <ChoiceChip
              key={genre}
              label={genre}
              selected={value.includes(genre)}
              onPress={() => toggle(genre)}
            />
          ))}
          {!showAll && genres.length > SHOWN_AT_FIRST && (
            <Button compact variant="plain" label="More genres" onPress={() => setShowAll(true)} />
          )}
        </Inline>
      )}
    </QueryView>
  );
}
