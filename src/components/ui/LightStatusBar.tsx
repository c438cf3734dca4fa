import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Keeps the status bar readable over a full-colour screen. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
