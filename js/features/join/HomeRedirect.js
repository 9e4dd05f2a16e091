import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Closes a stack screen that has nothing left to show. The website keeps its URL when the user's role changes. */
export function HomeRedirect() {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.popToTop();
  }, [navigation]);
  return null;
}
