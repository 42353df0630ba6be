import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plug from 'lucide-react-native/icons/plug';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { joinDetails } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { useFormatter } from '../../../ui/useFormatter';
import type { Remedy, SolarAnalysis } from '../solarAnalysis';
import { selectDraftLoads, selectSavedSetups } from '../solarSelectors';
import { describeRemedy } from '../solarText';

function getRemedyRouteName(remedy: Remedy): 'SolarBattery' | 'SolarPanels' | 'SolarLoads' {
  if (remedy.type === 'largerBattery') return 'SolarBattery';
  return remedy.additionalWatts === null ? 'SolarLoads' : 'SolarPanels';
}

/** The remedies, followed by one row for each group of inputs. */
export function SetupRows({ analysis: { inputs, remedies } }: { analysis: SolarAnalysis }): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { formatNumber, formatWithUnit, formatCount } = formatter;
  const loads = useAppSelector(selectDraftLoads);
  const profileCount = useAppSelector((state) => selectSavedSetups(state).length);
  const disabledLoadCount = loads.filter((load) => !load.isEnabled).length;
  const loadsDetail = joinDetails([
    formatCount(loads.length, 'device'),
    disabledLoadCount > 0 && `${formatNumber(disabledLoadCount)} switched off`,
  ]);

  return (
    <RowCard>
      {remedies.map((remedy) => (
        <ListRow
          key={remedy.type}
          icon={Lightbulb}
          tone="warning"
          {...describeRemedy(remedy, formatter)}
          onPress={() => navigation.navigate(getRemedyRouteName(remedy))}
        />
      ))}
      <ListRow
        icon={BatteryMedium}
        title="Battery"
        detail={joinDetails([
          formatWithUnit(inputs.batteryAh, 'Ah'),
          formatWithUnit(inputs.voltage, 'V'),
          `${formatNumber(inputs.dodPct)}% usable`,
        ])}
        onPress={() => navigation.navigate('SolarBattery')}
      />
      <ListRow
        icon={Sun}
        title="Panels"
        detail={joinDetails([
          formatWithUnit(inputs.panelW, 'W'),
          `${formatCount(inputs.sunHours, 'sun hour')}${inputs.isSunHoursEstimated ? ' (estimate)' : ''}`,
          `${formatNumber(inputs.efficiencyPct)}%`,
        ])}
        onPress={() => navigation.navigate('SolarPanels')}
      />
      <ListRow
        icon={Plug}
        title="Loads"
        detail={loads.length === 0 ? 'Add what you run' : loadsDetail}
        onPress={() => navigation.navigate('SolarLoads')}
      />
      <ListRow
        icon={Bookmark}
        title="Profiles"
        detail={profileCount === 0 ? 'Save this setup under a name' : `${formatNumber(profileCount)} saved`}
        onPress={() => navigation.navigate('SolarProfiles')}
      />
    </RowCard>
  );
}
