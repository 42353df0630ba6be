import Sun from 'lucide-react-native/icons/sun';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { joinDetails } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { BalanceCard } from '../components/BalanceCard';
import { BatteryWarning } from '../components/BatteryWarning';
import { ForecastCard } from '../components/ForecastCard';
import { ResultHeader } from '../components/ResultHeader';
import { SetupRows } from '../components/SetupRows';
import { PanelIllustration } from '../components/SolarIllustrations';
import type { SolarAnalysis } from '../solarAnalysis';
import {
  selectActiveProfile,
  selectHasSolarInputs,
  selectHasUnsavedInputs,
  selectSavedSetups,
  selectSolarAnalysis,
} from '../solarSelectors';

function ProfileSummary(): ReactNode {
  return useAppSelector((state) => {
    const profile = selectActiveProfile(state);
    return profile ? joinDetails([profile.name, selectHasUnsavedInputs(state) && 'edited']) : 'Current setup';
  });
}

function EmptySolarScreen(): ReactNode {
  const navigation = useAppNavigation();
  const hasProfiles = useAppSelector((state) => selectSavedSetups(state).length > 0);
  return (
    <Screen title="Solar" subtitle="Battery, panels and loads">
      <ScrollArea>
        <EmptyState
          illustration={<PanelIllustration />}
          title="Will your battery last?"
          message="Enter your battery, your panels and what you run. You will see how many days you can stay."
        >
          <Button
            label="Set up solar"
            icon={Sun}
            onPress={() => navigation.navigate('SolarBattery', { isFirstSetup: true })}
          />
          {hasProfiles && (
            <Button
              label="Load a profile"
              variant="secondary"
              onPress={() => navigation.navigate('SolarProfiles')}
            />
          )}
          <Button label="Restore a backup" variant="text" onPress={() => navigation.navigate('Backup')} />
        </EmptyState>
      </ScrollArea>
    </Screen>
  );
}

const SolarResults = memo(function SolarResults({ analysis }: { analysis: SolarAnalysis }): ReactNode {
  return (
    <Screen
      title="Solar"
      subtitle={<ProfileSummary />}
      headerContent={<ResultHeader balance={analysis.balance} />}
    >
      <ScrollArea>
        <BatteryWarning analysis={analysis} />
        <BalanceCard balance={analysis.balance} />
        {analysis.balance.verdict !== 'noLoad' && <ForecastCard analysis={analysis} />}
        <SetupRows analysis={analysis} />
      </ScrollArea>
    </Screen>
  );
});

function DeferredSolarResults(): ReactNode {
  // Deferred, because this screen stays mounted below the forms and must not delay their keystrokes.
  return <SolarResults analysis={useDeferredValue(useAppSelector(selectSolarAnalysis))} />;
}

export function SolarScreen(): ReactNode {
  return useAppSelector(selectHasSolarInputs) ? <DeferredSolarResults /> : <EmptySolarScreen />;
}
