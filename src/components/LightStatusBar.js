// Light status bar icons while the screen is focused, for a gradient or photo that runs under them.
import { StatusBar } from 'expo-status-bar';
import { useContext } from 'react';
import { ScreenFocusContext } from './ScreenFocusContext';

export default function LightStatusBar() {
  return useContext(ScreenFocusContext) ? <StatusBar style="light" /> : null;
}
