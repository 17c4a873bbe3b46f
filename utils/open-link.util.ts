import { openURL } from 'expo-linking';

/** An installed app that claims the https address takes it; otherwise the browser does. */
export const openLink = (url: string): Promise<unknown> => openURL(url);
