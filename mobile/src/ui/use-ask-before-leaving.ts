import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { confirm } from './confirm';

/** Asks before Back, a swipe or Android's back button throws away what was typed. */
export function useAskBeforeLeaving(unsaved: boolean, question: { title: string; message: string }): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    const agreed = await confirm({
      ...question,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    });
    if (agreed) navigation.dispatch(data.action);
  });
}
