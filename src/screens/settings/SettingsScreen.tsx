import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CONTENT_CLASS, Screen, SCROLL_END_CLASS } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { useStackNavigation } from '../routes';
import { useFeedback } from '../shared/useFeedback';
import { CurrencySection } from './CurrencySection';
import { DataSection } from './DataSection';
import { OpeningHoursSection } from './OpeningHoursSection';
import { RoundingSection } from './RoundingSection';

export function SettingsScreen(): ReactElement {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const { showMessage } = useFeedback();

  function handleDataDeleted(): void {
    showMessage('All data deleted');
    // New routes drop the filters, drafts and history of every screen.
    navigation.getParent()?.reset({ routes: [{ name: 'Main' }] });
  }

  return (
    <Screen title="Settings" navigationButton="menu">
      <ScrollArea className={`${CONTENT_CLASS} gap-4 ${SCROLL_END_CLASS}`}>
        {/* Leaving the screen drops an invalid symbol and a refusal that may no longer hold. */}
        <CurrencySection key={String(isFocused)} />
        <RoundingSection />
        <OpeningHoursSection />
        <DataSection onDeleted={handleDataDeleted} />
      </ScrollArea>
    </Screen>
  );
}
