import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Turns off the back gesture and Android's back button. The screen's own `pop` still works. */
export function useNoGoingBack(): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    const stop = navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type === 'GO_BACK') event.preventDefault();
    });
    return () => {
      stop();
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [navigation]);
}
