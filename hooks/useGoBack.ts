import { useNavigation } from '@react-navigation/native';

/** Leaves the screen once, however often it is called while the screen slides away. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
