import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, use, useEffect, useState } from 'react';
import { splitDateTime, toLocalDateTime } from '../lib/dates/calendarDates.js';
import { useServices } from './ServicesContext.js';

const CurrentDateTimeContext = createContext(null);
const TodayContext = createContext(null);

export function ClockProvider({ children }) {
  const { appState, clock } = useServices();
  const [currentDateTime, setCurrentDateTime] = useState(() =>
    toLocalDateTime(clock.getCurrentInstant()),
  );

  useEffect(() => {
    let timeoutId;
    function updateDateTimeAndResetTimer() {
      const instant = clock.getCurrentInstant();
      const delayMs = millisecondsInMinute - (instant.getTime() % millisecondsInMinute);
      setCurrentDateTime(toLocalDateTime(instant));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(updateDateTimeAndResetTimer, delayMs);
    }

    updateDateTimeAndResetTimer();
    // Timers do not run in the background.
    const unsubscribe = appState.subscribeToStatus(updateDateTimeAndResetTimer);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [appState, clock]);

  return (
    <CurrentDateTimeContext value={currentDateTime}>
      <TodayContext value={splitDateTime(currentDateTime).date}>{children}</TodayContext>
    </CurrentDateTimeContext>
  );
}

/** Returns the local `YYYY-MM-DDTHH:mm`. The caller renders again every minute. */
export function useCurrentDateTime() {
  return use(CurrentDateTimeContext);
}

/** Returns the local `YYYY-MM-DD`. */
export function useToday() {
  return use(TodayContext);
}
