import { Platform } from 'react-native';

/** Selects the instructions that name the system's own menus. */
export const SYSTEM_NAME = Platform.OS === 'ios' ? 'ios' : 'android';
