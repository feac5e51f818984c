import { Animated } from 'react-native';

/** Removes the differences between a browser and a phone that the app has no reason to know of. */
export function patchBrowserBehavior(): void {
  // On a phone, pressing a button leaves the caret in the text input.
  document.addEventListener('mousedown', (event) => {
    if (!(event.target as Element).matches('input, textarea, pre')) event.preventDefault();
  });

  // react-native-web's text input lacks this method of the native one.
  Object.assign(HTMLInputElement.prototype, {
    setSelection: HTMLInputElement.prototype.setSelectionRange,
  });

  // After a touch, a browser sends a click to any overlay that the touch has just opened.
  let pressedNode: Node | null = null;
  document.addEventListener('pointerdown', (event) => (pressedNode = event.target as Node), true);
  document.addEventListener(
    'click',
    (event) => {
      const overlay = (event.target as Element).closest(
        '[aria-modal], [role=dialog], [aria-label="Close help"]',
      );
      const isTouch = (event as PointerEvent).pointerType === 'touch';
      if (isTouch && overlay && !overlay.contains(pressedNode)) event.stopPropagation();
    },
    true,
  );

  // A browser has no native animation driver, and warns when the segmented control asks for it.
  const { timing } = Animated;
  Object.assign(Animated, {
    timing: ((value, config) =>
      timing(value, { ...config, useNativeDriver: false })) satisfies typeof timing,
  });
}
