import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent once it has loaded, and shows nothing if it fails. */
export function PosterPhoto({ url }: { url: string }) {
  return (
    <Image
      source={url}
      alt=""
      accessibilityLabel=""
      recyclingKey={url}
      transition={150}
      style={StyleSheet.absoluteFill}
    />
  );
}
