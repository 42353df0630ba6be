import CloudSun from 'lucide-react-native/icons/cloud-sun';
import { useState, type ReactNode } from 'react';
import type { Formatter } from '../../../lib/formatter';
import { joinDetails } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { FormNumberField } from '../../../ui/forms/FormFields';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import { CompactResultHeader } from '../components/ResultHeader';
import { SunHoursSheet } from '../components/SunHoursSheet';
import type { SolarAnalysis } from '../solarAnalysis';
import { selectSolarAnalysis, selectSolarInputs } from '../solarSelectors';
import type { SolarInputs } from '../solarSetup';
import { formatLatitude, SKY_LABELS } from '../solarText';
import { useSolarInputsForm } from '../useSolarInputsForm';

function describeEstimate(inputs: SolarInputs, formatter: Formatter): string | undefined {
  const { isSunHoursEstimated, estimateLatitude, estimateDate, skyCondition } = inputs;
  if (!isSunHoursEstimated || estimateLatitude === null || estimateDate === null) return undefined;
  const sky = SKY_LABELS[skyCondition].toLowerCase();
  return `Estimate for ${formatLatitude(estimateLatitude, formatter)} on ${formatter.formatDate(estimateDate)}, ${sky} sky.`;
}

function describeBreakEven({ remedies }: SolarAnalysis, { formatWithUnit }: Formatter): string {
  const additionalWatts = remedies.find((remedy) => remedy.type === 'breakEven')?.additionalWatts;
  return additionalWatts
    ? `Add ${formatWithUnit(additionalWatts, 'W')} to break even.`
    : 'All your panels together.';
}

export function PanelsScreen({ isFirstSetup }: { isFirstSetup?: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { form, hasErrors, startEdit, setInput } = useSolarInputsForm();
  const estimateText = useAppSelector((state) => describeEstimate(selectSolarInputs(state), formatter));
  const panelHint = useAppSelector((state) => describeBreakEven(selectSolarAnalysis(state), formatter));
  const [isEstimateOpen, setIsEstimateOpen] = useState(false);
  const openLoads = form.handleSubmit(() => navigation.navigate('SolarLoads', { isFirstSetup: true }));

  return (
    <Screen
      title="Panels"
      subtitle={isFirstSetup && joinDetails(['Step 2 of 3', 'typical values'])}
      headerContent={<CompactResultHeader hasErrors={hasErrors} />}
      footer={isFirstSetup && <Button label="Next: loads" onPress={openLoads} />}
    >
      <ScrollArea>
        <FormNumberField
          form={form}
          onFocus={startEdit}
          name="panelW"
          label="Panel watts"
          suffix="W"
          hint={panelHint}
          nextName="sunHours"
        />
        <FormNumberField
          form={form}
          onFocus={startEdit}
          name="sunHours"
          label="Peak sun hours"
          suffix="h"
          hint="A whole day’s sunlight counted as hours of full midday sun, so far fewer than the hours of daylight."
          nextName="efficiencyPct"
        />
        {estimateText && <Notice icon={CloudSun} message={estimateText} />}
        <Button
          label="Estimate sun hours"
          variant="secondary"
          icon={CloudSun}
          onPress={() => setIsEstimateOpen(true)}
        />
        <FormNumberField
          form={form}
          onFocus={startEdit}
          name="efficiencyPct"
          label="Efficiency"
          suffix="%"
          hint="The share of the panels’ rated power that reaches the battery after heat, dust, wiring and the charger."
        />
      </ScrollArea>
      {isEstimateOpen && (
        <SunHoursSheet
          onEstimate={({ sunHours, ...parameters }) =>
            setInput('sunHours', sunHours, { ...parameters, isSunHoursEstimated: true })
          }
          onClose={() => setIsEstimateOpen(false)}
        />
      )}
    </Screen>
  );
}
