import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { LocalDate } from '../../../lib/localDate';
import type { LocationFix } from '../../../platform/LocationSource';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCurrentDate } from '../../../store/sessionSlice';
import { Button } from '../../../ui/Button';
import { FormDateField } from '../../../ui/forms/FormFields';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { useUnsavedChangesGuard } from '../../../ui/forms/useUnsavedChangesGuard';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import { createNewCampsiteInput, hasInitialCoordinates } from '../campsiteForm';
import { addCampsite } from '../campsitesCommands';
import { filtersCleared } from '../campsitesSlice';
import { CampsiteFields } from '../components/CampsiteFields';
import { OpenVisitToggle } from '../components/OpenVisitToggle';
import { useCampsiteForm, type CampsiteForm } from '../useCampsiteForm';
import { createVisitValues } from '../visit';

function FirstVisitFields({ form, maxDate }: { form: CampsiteForm; maxDate: LocalDate }): ReactNode {
  const date = useWatch({ control: form.control, name: 'firstVisit.date' });
  return (
    <>
      {date !== null && <OpenVisitToggle form={form} name="firstVisit.isOpen" />}
      <FormDateField
        form={form}
        name="firstVisit.date"
        label="Visit date"
        placeholder="Not visited yet"
        maxDate={maxDate}
        isOptional
      />
    </>
  );
}

export function NewCampsiteScreen({ fix }: { fix?: LocationFix }): ReactNode {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const showToast = useToast();
  const currentDate = useAppSelector(selectCurrentDate);
  const [initialInput] = useState(() => createNewCampsiteInput(fix, currentDate, formatter));
  const form = useCampsiteForm(initialInput);
  const submitForm = useFormSubmit(form);
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
  const fixAccuracyM = fix?.accuracy ?? null;

  function saveCampsite(): Promise<void> {
    return submitForm(async ({ firstVisit: { date, isOpen }, ...values }) => {
      const accuracyM = hasInitialCoordinates(form.getValues(), initialInput) ? fixAccuracyM : null;
      const firstVisit = date === null ? null : { ...createVisitValues(date), isOpen, rating: values.rating };
      const { isCommitted } = await dispatch(addCampsite({ values: { ...values, accuracyM }, firstVisit }));
      if (!isCommitted) return false;
      // A filter could hide the new campsite, which would look like a failed save.
      dispatch(filtersCleared());
      showToast({ message: `Saved ${values.name}` });
      leaveScreen();
      return true;
    });
  }

  return (
    <Screen title="New site" footer={<Button label="Save" onPress={saveCampsite} />}>
      <ScrollArea>
        <CampsiteFields
          form={form}
          initialInput={initialInput}
          accuracyM={fixAccuracyM}
          visitFields={<FirstVisitFields form={form} maxDate={currentDate} />}
        />
      </ScrollArea>
    </Screen>
  );
}
