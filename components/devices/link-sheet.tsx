import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { corners, palettes } from '@/constants/theme';
import type { IssuedLink } from '@/model/auth/link.model';
import { describeMoment } from '@/model/time/date-label.util';
import { showToast } from '@/utils/toast.util';

const THIS_MACHINE = /^http:\/\/(localhost|127(\.\d+){3}|\[::1\])[:/]/;

async function copy(url: string) {
  const isCopied = await setStringAsync(url).catch(() => false);
  showToast(isCopied ? 'Link copied' : "Couldn't copy it. Select the link instead.");
}

interface LinkSheetProps {
  title: string;
  /** What the link does. */
  purpose: string;
  link: IssuedLink;
  onClose: () => void;
}

export function LinkSheet({ title, purpose, link: { url, expiresAt }, onClose }: LinkSheetProps) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Copy link" variant="filled" icon="content-copy" onPress={() => copy(url)} />}
    >
      <Text>
        {purpose} It works once, until {describeMoment(expiresAt)}.
      </Text>
      {THIS_MACHINE.test(url) && (
        <Notice message="This address works only on the server's own machine. For other devices, start it with npm run phone, or set PUBLIC_URL." />
      )}
      <View accessible role="img" aria-label="QR code of the link" style={styles.code}>
        <QRCode value={url} size={208} quietZone={20} color={palettes.light.text} />
      </View>
      <Text selectable variant="small" color="quiet" center>
        {url}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { ...corners.group, alignSelf: 'center', overflow: 'hidden' },
});
