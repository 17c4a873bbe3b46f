/** Opens a new tab, where expo-linking would leave the app. Browsers allow that only during a tap. */
export const openLink = async (url: string): Promise<unknown> => window.open(url, '_blank', 'noreferrer');
