import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    // Android emits only the "did" events.
    const isIos = Platform.OS === 'ios';
    const subscriptions = [
      Keyboard.addListener(
        isIos ? 'keyboardWillShow' : 'keyboardDidShow',
        event => setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
        setHeight(0),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
}
