import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';

/** Mounts one tab per idle period after launch, so that even a first visit only has to reveal it. */
export function useTabPreloading({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>): void {
  const [routeIndex, setRouteIndex] = useState(1);
  const routeName = state.routeNames[routeIndex];

  useEffect(() => {
    if (routeName === undefined) return;
    const callbackId = requestIdleCallback(() => {
      navigation.preload(routeName);
      setRouteIndex((index) => index + 1);
    });
    return () => cancelIdleCallback(callbackId);
  }, [navigation, routeName]);
}
