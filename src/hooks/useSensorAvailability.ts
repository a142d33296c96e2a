import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export type SensorAvailability = 'checking' | 'available' | 'unavailable';

export function useSensorAvailability(): SensorAvailability {
  const { sensors } = useServices().platform;
  const [availability, setAvailability] = useState<SensorAvailability>('checking');

  useEffect(() => {
    void sensors
      .isAvailable()
      .then((isAvailable) => setAvailability(isAvailable ? 'available' : 'unavailable'));
  }, [sensors]);

  return availability;
}
