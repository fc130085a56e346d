// Covers its parent just after mounting, so that the second tap of a double tap cannot press a control that
// the first tap revealed, such as "Refund" in the sheet that "Refund" opens.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

export default function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  // React Native removes a view that draws nothing unless `collapsable` is false.
  return (
    <View testID="double-tap-guard" collapsable={false} style={[StyleSheet.absoluteFill, styles.topmost]} />
  );
}

const styles = StyleSheet.create({ topmost: { zIndex: 2 } });
