import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { IsVisibleContext } from '../queries/databaseHooks';

function VisibleWhenFocused({ children }: { children: ReactNode }): ReactElement {
  return <IsVisibleContext value={useIsFocused()}>{children}</IsVisibleContext>;
}

/** Every navigator's screenLayout: a screen's queries run only while it is focused. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <VisibleWhenFocused>{children}</VisibleWhenFocused>;
}
