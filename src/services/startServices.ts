import type { Unsubscribe } from '../types/platform';
import type { Services } from './createServices';

/** Starts the work that runs while the app has a user interface. The background task skips it. */
export function startServices({ recorder, sharing, background }: Services): Unsubscribe {
  void recorder.recoverInterruptedSessions();
  const stopSharing = sharing.start();
  const stopBackgroundReporter = background.start();
  return () => {
    stopSharing();
    stopBackgroundReporter();
  };
}
