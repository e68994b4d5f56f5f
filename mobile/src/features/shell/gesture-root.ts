// On Android, a swipe can hold off a scrolling page only if the page is inside this too.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
