import { idSchema } from '@arzi/domain';
import {
  StackActions,
  DarkTheme,
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { Fragment, useEffect, useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useTheme } from '../theme';
import type { Feature } from './feature';
import { RootStack, type StackParams } from './stack';
import type { PendingLink } from './usePendingLink';

const linkParamsSchema = z.record(z.string(), idSchema);

interface Props {
  features: Feature[];
  /** Path patterns by route name. Every parameter is a document id. */
  linkPaths: Partial<Record<keyof StackParams, string>>;
  pendingLink: PendingLink;
  /** What the user must complete before the home screens exist, such as signing in. */
  gateScreens: ReactElement | null;
  homeScreens: ReactElement;
}

export function AppNavigator({
  features,
  linkPaths,
  pendingLink,
  gateScreens,
  homeScreens,
}: Props) {
  const { isDark, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);
  const isHomeAvailable = isReady && gateScreens === null;

  useEffect(() => {
    if (!isHomeAvailable || pendingLink.path === null) {
      return;
    }
    // The query string is dropped, so a link can set only the parameters in its pattern.
    const [path = ''] = pendingLink.path.split(/[?#]/);
    const route = getStateFromPath<StackParams>(path, { screens: linkPaths })
      ?.routes[0];
    if (route && linkParamsSchema.safeParse(route.params).success) {
      navigationRef.dispatch(StackActions.push(route.name, route.params));
    }
    pendingLink.clear();
  }, [isHomeAvailable, pendingLink, linkPaths, navigationRef]);

  function renderFeatureScreens(group: 'screens' | 'publicScreens') {
    return features.map((feature, index) => (
      <Fragment key={index}>{feature[group]}</Fragment>
    ));
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={isDark ? DarkTheme : DefaultTheme}
      onReady={() => setIsReady(true)}
    >
      <RootStack.Navigator
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colors.surface },
        }}
      >
        {gateScreens ?? (
          <>
            {homeScreens}
            {renderFeatureScreens('screens')}
          </>
        )}
        {renderFeatureScreens('publicScreens')}
      </RootStack.Navigator>
      {isHomeAvailable &&
        features.map(
          ({ Background }, index) => Background && <Background key={index} />,
        )}
    </NavigationContainer>
  );
}
