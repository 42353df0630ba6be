import type { ReactNode } from 'react';
import { joinDetails } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { FormNumberField } from '../../../ui/forms/FormFields';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import { CompactResultHeader } from '../components/ResultHeader';
import { BATTERY_PRESETS } from '../presets';
import { updateSolarInputs } from '../solarCommands';
import { selectSolarAnalysis, selectSolarInputs } from '../solarSelectors';
import { VOLTAGES } from '../solarSetup';
import { useSolarInputsForm } from '../useSolarInputsForm';

const VOLTAGE_OPTIONS = VOLTAGES.map((voltage) => ({ value: voltage, label: `${voltage} V` }));
const BATTERY_TYPE_OPTIONS = BATTERY_PRESETS.map(({ name, dodPct }) => ({ value: dodPct, label: name }));

export function BatteryScreen({ isFirstSetup }: { isFirstSetup?: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { formatWithUnit } = useFormatter();
  const { form, hasErrors, startEdit, setInput } = useSolarInputsForm();
  const voltage = useAppSelector((state) => selectSolarInputs(state).voltage);
  const dodPct = useAppSelector((state) => selectSolarInputs(state).dodPct);
  const overnightAh = useAppSelector((state) => selectSolarAnalysis(state).overnightAh);
  const openPanels = form.handleSubmit(() => navigation.navigate('SolarPanels', { isFirstSetup: true }));

  return (
    <Screen
      title="Battery"
      subtitle={isFirstSetup && joinDetails(['Step 1 of 3', 'typical values'])}
      headerContent={<CompactResultHeader hasErrors={hasErrors} />}
      footer={isFirstSetup && <Button label="Next: panels" onPress={openPanels} />}
    >
      <ScrollArea>
        <FormNumberField
          form={form}
          onFocus={startEdit}
          name="batteryAh"
          label="Battery capacity"
          suffix="Ah"
          hint={
            overnightAh > 0
              ? `Your loads need ${formatWithUnit(overnightAh, 'Ah')} to last the night.`
              : undefined
          }
          nextName="dodPct"
        />
        <ChoiceField
          label="System voltage"
          options={VOLTAGE_OPTIONS}
          value={voltage}
          onChange={(value) => dispatch(updateSolarInputs({ voltage: value }))}
        />
        <ChoiceField<number>
          label="Typical battery types"
          options={BATTERY_TYPE_OPTIONS}
          value={dodPct}
          onChange={(value) => setInput('dodPct', value)}
        />
        <FormNumberField
          form={form}
          onFocus={startEdit}
          name="dodPct"
          label="Usable depth of discharge"
          suffix="%"
          hint="How much of the capacity you can use without wearing the battery out; its manual takes precedence."
          nextName="startChargePct"
        />
        <FormNumberField
          form={form}
          onFocus={startEdit}
          name="startChargePct"
          label="Starting charge"
          suffix="%"
          hint="What your battery monitor shows at midday on the first day of the forecast."
        />
      </ScrollArea>
    </Screen>
  );
}
