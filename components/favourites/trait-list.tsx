import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { QueryView } from '@/components/ui/query-view';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/theme';
import { useTraits } from '@/hooks/use-favourites';
import type { TraitFactor, TraitList as Traits } from '@/model/feed/feed.model';

const SEARCH_LABELS: Record<TraitFactor, string> = {
  genre: 'Search genres',
  studio: 'Search studios',
  voiceActor: 'Search voice actors',
};

export const toggled = (picked: string[], name: string): string[] =>
  picked.includes(name) ? picked.filter((other) => other !== name) : [...picked, name];

interface TraitListProps {
  factor: TraitFactor;
  picked: string[];
  /** `radio` where only one can be picked. */
  role?: 'checkbox' | 'radio';
  icons: { on: IconName; off?: IconName };
  onPress: (name: string) => void;
}

/** Genres, studios or voice actors to search and pick from. */
export function TraitList({ factor, picked, role = 'checkbox', icons, onPress }: TraitListProps) {
  const [text, setText] = useState('');
  // Rows keep their order while they are ticked, so the picks are pinned only when the list starts over.
  const [pinned, setPinned] = useState(picked);
  const query = useTraits(factor, text);

  const search = (typed: string) => {
    setText(typed);
    setPinned(typed ? [] : picked);
  };
  const rowsOf = ({ items }: Traits) => [
    ...pinned.map((name) => items.find((item) => item.name === name) ?? { name, knownFor: '' }),
    ...items.filter(({ name }) => !pinned.includes(name)),
  ];
  return (
    <>
      <SearchField label={SEARCH_LABELS[factor]} value={text} onChangeText={search} />
      <QueryView
        query={query}
        empty={{
          when: (list) => rowsOf(list).length === 0,
          icon: 'search',
          title: 'No such name',
          message: 'Try a part of it.',
        }}
      >
        {(list) => (
          <List
            data={rowsOf(list)}
            keyExtractor={({ name }) => name}
            keyboardDismissMode="on-drag"
            renderItem={({ item: { name, knownFor } }) => (
              <Touchable
                role={role}
                aria-checked={picked.includes(name)}
                onPress={() => onPress(name)}
                style={styles.row}
              >
                <View style={styles.words}>
                  <Text variant="strong">{name}</Text>
                  {!!knownFor && (
                    <Text variant="small" color="quiet" numberOfLines={1}>
                      {knownFor}
                    </Text>
                  )}
                </View>
                {picked.includes(name) ? (
                  <Icon name={icons.on} color="accent" />
                ) : (
                  icons.off && <Icon name={icons.off} />
                )}
              </Touchable>
            )}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 56, padding: space.xs },
  words: { flex: 1 },
});
