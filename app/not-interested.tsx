import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { TitleRow } from '@/components/ui/title-row';
import { useDismissed, useDismissing } from '@/hooks/use-dismissed';

export default function NotInterestedScreen() {
  const query = useDismissed();
  const { restore } = useDismissing();
  return (
    <Screen title="Not interested" subtitle="These franchises are never suggested." scroll={false}>
      <QueryView
        query={query}
        empty={{
          when: ({ items }) => items.length === 0,
          icon: 'visibility-off',
          title: 'Nothing hidden',
          message: 'Tap the crossed-out eye on a card to stop seeing it.',
        }}
      >
        {({ items }) => (
          <List
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <TitleRow
                title={item}
                trailing={
                  <Button
                    compact
                    label="Restore"
                    aria-label={`Restore ${item.name}`}
                    onPress={() => restore(item)}
                  />
                }
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
