import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface TabPanelProps {
  isActive: boolean;
  children: ReactNode;
}

/** Mounts on first use, then keeps its size while inactive, and with it its scroll position. */
export function TabPanel({ isActive, children }: TabPanelProps): ReactNode {
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive && !wasActive) setWasActive(true);
  if (!wasActive) return null;

  return (
    <View
      aria-hidden={!isActive}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isActive && styles.inactive]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ inactive: { opacity: 0, zIndex: -1, pointerEvents: 'none' } });
