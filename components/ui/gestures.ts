export { GestureHandlerRootView as GestureRoot, ScrollView } from 'react-native-gesture-handler';
