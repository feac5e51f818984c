import { Animated } from 'react-native';

/** Removes two differences between a browser and a phone that the app has no reason to know of. */
export function imitatePhone(): void {
  // On a phone, pressing a button leaves the caret in the text input.
  document.addEventListener('mousedown', (event) => {
    if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
  });

  // A browser has no native animation driver, and warns when the segmented control asks for it.
  const { timing } = Animated;
  Object.assign(Animated, {
    timing: ((value, config) =>
      timing(value, { ...config, useNativeDriver: false })) satisfies typeof timing,
  });
}
