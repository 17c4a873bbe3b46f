// A browser sorts out its own gestures, so the library stays out of the web bundle.
export { View as GestureRoot, ScrollView } from 'react-native';
