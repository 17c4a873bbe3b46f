import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Inline } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { corners } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useListView } from '@/hooks/use-list';
import { useUpdateProfile } from '@/hooks/use-profile';
import { profileSchema, type Profile } from '@/model/profile/profile.model';
import { countOf, initialsOf } from '@/model/titles/title-label.util';

function NameSheet({ current, onClose }: { current: string; onClose: () => void }) {
  const update = useUpdateProfile();
  const [name, setName] = useState(current);
  const displayName = profileSchema.shape.displayName.safeParse(name).data;
  const save = () => displayName && update.mutate({ displayName }, { onSuccess: onClose });
  return (
    <Sheet
      title="Your name"
      onClose={onClose}
      footer={<Button label="Save" variant="filled" busy={update.isPending} onPress={save} />}
    >
      <TextField
        autoFocus
        label="Name"
        hint="Friends see it on your taste card."
        error={displayName ? null : 'Enter a name.'}
        maxLength={60}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}

export function ProfileHeader({ profile }: { profile: Profile }) {
  const colors = useColors();
  const titles = useListView(({ view }) => view.size());
  const [renaming, setRenaming] = useState(false);
  return (
    <Inline gap="md">
      <View aria-hidden style={[styles.avatar, { backgroundColor: colors.accentGround }]}>
        <Text color="accent" allowFontScaling={false} style={styles.initials}>
          {initialsOf(profile.displayName)}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="heading" numberOfLines={2}>
          {profile.displayName}
        </Text>
        {titles !== undefined && (
          <Text variant="small" color="quiet">
            {countOf(titles, 'title')} in your library
          </Text>
        )}
      </View>
      <IconButton icon="edit" label="Change your name" onPress={() => setRenaming(true)} />
      {renaming && <NameSheet current={profile.displayName} onClose={() => setRenaming(false)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  avatar: { ...corners.pill, width: 56, height: 56, alignItems: 'center', justifyContent: 'center' },
  initials: { fontSize: 20, fontWeight: '700' },
  words: { flex: 1 },
});
