import { type ComponentType, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { RouteDefinition } from './routeTable';

/** Unlike React.lazy, this does not suspend: React holds a Suspense fallback for 300 ms. */
export function createLazyScreen(route: RouteDefinition): ComponentType {
  let loadedModule: Awaited<ReturnType<RouteDefinition['load']>> | undefined;

  return function LazyScreen(props) {
    const { showBoundary } = useErrorBoundary();
    const [screenModule, setScreenModule] = useState(loadedModule);

    useEffect(() => {
      route.load().then(module => {
        loadedModule = module;
        setScreenModule(module);
      }, showBoundary);
    }, [showBoundary]);

    if (!screenModule) return null;
    // The navigator passes the `route` and `navigation` props that the screen declares.
    const LoadedScreen = screenModule.default as ComponentType;
    return <LoadedScreen {...props} />;
  };
}
