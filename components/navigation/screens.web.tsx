// The web app comes in two files: what Sign-in needs, and the rest.

// It gives `import()` its loader.
import 'expo';

import { useQuery } from '@tanstack/react-query';
import { createElement, type ComponentType } from 'react';

import { QueryView } from '@/components/ui/query-view';

type Later = typeof import('./later-screens.web');

const firstScreens = require.context('../../app', false, /^\.\/(?:_layout|sign-in)\.tsx$/);
let later: Later | undefined;

export async function loadLaterScreens(): Promise<Later> {
  later ??= await import('./later-screens.web').catch(() => {
    throw new Error("Can't reach the server. Try again in a moment.");
  });
  return later;
}

function AwaitedScreen({ file }: { file: string }) {
  const code = useQuery({
    queryKey: ['screens'],
    queryFn: loadLaterScreens,
    initialData: () => later,
    staleTime: Infinity,
  });
  return (
    <QueryView query={code}>
      {({ laterScreens }) => createElement(laterScreens<{ default: ComponentType }>(file).default)}
    </QueryView>
  );
}

function screenOf(file: string): unknown {
  if (firstScreens.keys().includes(file)) return firstScreens(file);
  return later?.laterScreens(file) ?? { default: () => <AwaitedScreen file={file} /> };
}

/** Every file of `app/`, as the router takes them. metro.config.js gives their names. */
export const screens = Object.assign(screenOf, {
  ...firstScreens,
  keys: () => process.env.EXPO_PUBLIC_SCREENS!.split(','),
}) as typeof firstScreens;
