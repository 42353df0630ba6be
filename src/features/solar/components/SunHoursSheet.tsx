import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { roundToDecimals } from '../../../lib/numbers';
import { useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { FormChoiceField, FormDateField, FormTextField } from '../../../ui/forms/FormFields';
import { useZodForm } from '../../../ui/forms/useZodForm';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useFormatter } from '../../../ui/useFormatter';
import { CampsitePickerSheet } from '../../campsites/components/CampsitePickerSheet';
import { LocationRequestStatus } from '../../campsites/components/LocationRequestStatus';
import { useLocationRequest } from '../../campsites/useLocationRequest';
import { calculateDailySun, estimateSunHours } from '../dailySun';
import { estimateFormSchema } from '../solarForms';
import { selectForecastDate, selectForecastLatitude, selectSolarInputs } from '../solarSelectors';
import { SKY_CONDITIONS, type SolarInputs } from '../solarSetup';
import { SKY_LABELS } from '../solarText';

type Estimate = Pick<SolarInputs, 'sunHours' | 'estimateLatitude' | 'estimateDate' | 'skyCondition'>;

const SKY_OPTIONS = SKY_CONDITIONS.map((value) => ({ value, label: SKY_LABELS[value] }));

function createEstimate({ latitude, date, skyCondition }: z.output<typeof estimateFormSchema>): Estimate {
  const sunHours = estimateSunHours(calculateDailySun(latitude, date), skyCondition);
  return { sunHours, estimateLatitude: latitude, estimateDate: date, skyCondition };
}

/** Requests a fix while mounted. */
function PositionRequest({ onLatitude }: { onLatitude: (latitude: number) => void }): ReactNode {
  const { result, retryRequest } = useLocationRequest();
  const latitude = result?.fix?.latitude;
  const reportLatitude = useEffectEvent(onLatitude);
  useEffect(() => {
    if (latitude !== undefined) reportLatitude(latitude);
  }, [latitude]);
  return <LocationRequestStatus errorCode={result?.errorCode} onRetry={retryRequest} />;
}

interface SunHoursSheetProps {
  /** The sheet calls `onClose` after this. */
  onEstimate: (estimate: Estimate) => void;
  onClose: () => void;
}

export function SunHoursSheet({ onEstimate, onClose }: SunHoursSheetProps): ReactNode {
  const { formatInput, formatCount } = useFormatter();
  const [pendingSource, setPendingSource] = useState<'position' | 'campsite'>();
  const form = useZodForm(estimateFormSchema, {
    latitude: formatInput(useAppSelector(selectForecastLatitude)),
    date: useAppSelector(selectForecastDate),
    skyCondition: useAppSelector((state) => selectSolarInputs(state).skyCondition),
  });
  const { data: values } = estimateFormSchema.safeParse(useWatch({ control: form.control }));

  function setLatitude(latitude: number): void {
    form.setValue('latitude', formatInput(roundToDecimals(latitude, 1)), { shouldValidate: true });
    setPendingSource(undefined);
  }

  const applyEstimate = form.handleSubmit((validValues) => {
    onEstimate(createEstimate(validValues));
    onClose();
  });

  const submitLabel = values ? `Use ${formatCount(createEstimate(values).sunHours, 'sun hour')}` : 'Estimate';
  return (
    <>
      <Sheet
        title="Estimate sun hours"
        subtitle="For a flat panel with no shade"
        onClose={onClose}
        footer={<Button label={submitLabel} onPress={applyEstimate} />}
      >
        <ChipGroup>
          <Chip icon={LocateFixed} label="My position" onPress={() => setPendingSource('position')} />
          <Chip icon={MapPin} label="Saved site" onPress={() => setPendingSource('campsite')} />
        </ChipGroup>
        {pendingSource === 'position' && <PositionRequest onLatitude={setLatitude} />}

        <FormTextField
          form={form}
          name="latitude"
          label="Latitude"
          hint="In degrees; south is negative."
          // The decimal pad of iOS has no minus key.
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          // Typing cancels a pending request, whose fix would replace the text.
          onFocus={() => setPendingSource(undefined)}
        />
        <FormDateField form={form} name="date" label="Date" />

        <FormChoiceField form={form} name="skyCondition" label="Sky" options={SKY_OPTIONS} />
      </Sheet>
      {pendingSource === 'campsite' && (
        <CampsitePickerSheet
          onSelect={({ lat }) => setLatitude(lat)}
          onClose={() => setPendingSource(undefined)}
        />
      )}
    </>
  );
}
