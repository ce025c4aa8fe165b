import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { createFormatter } from '../domain/formatter';
import type { LocaleFormats } from '../domain/locale';
import { useDependencies } from '../queries/dependencies';
import { SettingsContext, useSettingsQuery } from '../queries/settings';

/** The device's settings can change while the app is in the background. */
function useLocaleFormats(): LocaleFormats {
  const { getLocaleFormats } = useDependencies();
  const [localeFormats, setLocaleFormats] = useState(getLocaleFormats);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        setLocaleFormats(getLocaleFormats());
      }
    });
    return () => subscription.remove();
  }, [getLocaleFormats]);
  return localeFormats;
}

export function SettingsProvider({ children }: { children: ReactNode }): ReactElement {
  const settings = useSettingsQuery();
  const localeFormats = useLocaleFormats();
  const value = useMemo(
    () => ({ settings, formatter: createFormatter(settings, localeFormats) }),
    [settings, localeFormats],
  );
  return <SettingsContext value={value}>{children}</SettingsContext>;
}
