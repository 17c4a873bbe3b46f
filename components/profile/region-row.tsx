import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/theme';
import { findRegions, regionName } from '@/utils/regions.util';

interface RegionRowProps {
  value: string;
  onChange: (region: string) => void;
}

function RegionList({ value, onChange }: RegionRowProps) {
  const [text, setText] = useState('');
  const found = findRegions(text);
  const regions = text ? found : [value, ...found.filter((code) => code !== value)];
  return (
    <>
      <SearchField label="Search countries" value={text} onChangeText={setText} />
      <List
        key={text}
        data={regions}
        keyExtractor={(code) => code}
        ListEmptyComponent={
          <EmptyState icon="public" title="No such country" message="Try its English name." />
        }
        renderItem={({ item: code }) => (
          <Touchable
            role="radio"
            aria-checked={code === value}
            onPress={() => onChange(code)}
            style={styles.option}
          >
            <Text variant={code === value ? 'strong' : 'body'} style={styles.name}>
              {regionName(code)}
            </Text>
            {code === value && <Icon name="check" color="accent" />}
          </Touchable>
        )}
      />
    </>
  );
}

/** Shows the region, and opens a list of every country to change it. */
export function RegionRow({ label = 'Region', value, onChange }: RegionRowProps & { label?: string }) {
  const [open, setOpen] = useState(false);
  const choose = (region: string) => {
    setOpen(false);
    onChange(region);
  };
  return (
    <>
      <Row icon="public" label={label} value={regionName(value)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet scroll={false} title={label} onClose={() => setOpen(false)}>
          <RegionList value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  name: { flex: 1 },
});
