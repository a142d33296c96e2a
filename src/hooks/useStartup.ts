import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_FAMILIES } from '../constants/fonts';
import type { Services } from '../services/createServices';
import { startServices } from '../services/startServices';

const FONT_FILES = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  [FONT_FAMILIES.mono]: SpaceMono_400Regular,
  ...Ionicons.font,
};

/** Starts the services, and returns true once the fonts and the theme setting are loaded. */
export function useStartup(services: Services): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  // After a font error the system font takes over.
  const isReady = areSettingsLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void services.settings.loadSettings().then(() => setAreSettingsLoaded(true));
    return startServices(services);
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
