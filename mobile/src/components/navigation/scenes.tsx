import { Navigator } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Scene, Stage } from './scene';

/** The current screen of the enclosing `Navigator`. Each mounts on its first visit, then keeps its state while hidden. */
export function Scenes(): ReactNode {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  const current = state.routes[state.index];
  const [visited, setVisited] = useState([current?.key]);
  if (!visited.includes(current?.key)) setVisited([...visited, current?.key]);
  return (
    <NavigationContent>
      <Stage>
        {state.routes
          .filter((route) => visited.includes(route.key))
          .map((route) => (
            <Scene key={route.key} shown={route === current}>
              {descriptors[route.key]?.render()}
            </Scene>
          ))}
      </Stage>
    </NavigationContent>
  );
}
