import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns a time in the current day. It changes at midnight, and on a return to the foreground. */
export function useToday(): Date {
  const [today, setToday] = useState(() => new Date());
  useEffect(() => {
    const updateToday = () => setToday(new Date());
    const midnight = new Date(today.getFullYear(), today.getMonth(), today.getDate() + 1);
    const timer = setTimeout(updateToday, midnight.getTime() - Date.now());
    // Timers do not run while the app is suspended.
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [today]);
  return today;
}
