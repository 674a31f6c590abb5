import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

interface RouteFrameProps extends PropsWithChildren {
  route: { name: string };
}

/** The root view of every screen. Its test ID names the route. */
export function RouteFrame({ route, children }: RouteFrameProps) {
  return (
    <View testID={`route-${route.name}`} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
