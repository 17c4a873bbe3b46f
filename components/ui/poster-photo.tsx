import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent once it has loaded, and shows nothing if it fails. */
export function PosterPhoto({ url, blur }: { url: string; blur?: number }) {
  return (
    <Image
      blurRadius={blur}
      source={url}
      alt=""
      accessibilityLabel=""
      recyclingKey={url}
      transition={150}
      style={StyleSheet.absoluteFill}
    />
  );
}
