import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { useUnsavedChangesGuard } from '../../../ui/forms/useUnsavedChangesGuard';
import { MissingRecordScreen } from '../../../ui/MissingRecordScreen';
import { useConfirm } from '../../../ui/overlays/ConfirmProvider';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import type { Campsite } from '../campsite';
import { pickEditedValues, toCampsiteFormInput } from '../campsiteForm';
import { deleteCampsite, updateCampsite } from '../campsitesCommands';
import { selectCampsiteById, selectCampsiteVisits } from '../campsitesSelectors';
import { CampsiteFields } from '../components/CampsiteFields';
import { VisitDatesField } from '../components/VisitDatesField';
import { useCampsiteForm } from '../useCampsiteForm';

/** This screen and the detail screen below it in the stack. */
const CAMPSITE_SCREEN_COUNT = 2;

interface CampsiteEditorProps {
  campsite: Campsite;
  onDeleteStart: () => void;
}

function CampsiteEditor({ campsite, onDeleteStart }: CampsiteEditorProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const visitCount = useAppSelector((state) => selectCampsiteVisits(state, campsite.id).length);
  const [initialInput] = useState(() => toCampsiteFormInput(campsite, formatter));
  const form = useCampsiteForm(initialInput);
  const submitForm = useFormSubmit(form);
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);

  // Rating a visit from this form also changes the stored rating of the campsite.
  useEffect(() => {
    if (!form.getFieldState('rating').isDirty) form.resetField('rating', { defaultValue: campsite.rating });
  }, [form, campsite.rating]);

  function saveCampsite(): Promise<void> {
    return submitForm(async (output) => {
      const changes = pickEditedValues(output, form.getValues(), {
        ...initialInput,
        rating: campsite.rating,
      });
      const { isCommitted } = await dispatch(updateCampsite({ campsiteId: campsite.id, changes }));
      if (isCommitted) leaveScreen();
      return isCommitted;
    });
  }

  async function confirmAndDelete(): Promise<void> {
    const visitSuffix = visitCount === 0 ? '' : ` and its ${formatter.formatCount(visitCount, 'stay')}`;
    const isConfirmed = await requestConfirmation({
      title: `Delete ${campsite.name}?`,
      message: `The site${visitSuffix} will be removed from your Camp Log.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDeleteStart();
    const { isCommitted } = await dispatch(deleteCampsite(campsite.id));
    if (isCommitted) leaveScreen(() => navigation.pop(CAMPSITE_SCREEN_COUNT));
  }

  return (
    <Screen title="Edit site" footer={<Button label="Save" onPress={saveCampsite} />}>
      <ScrollArea>
        <CampsiteFields
          form={form}
          initialInput={initialInput}
          accuracyM={campsite.accuracyM}
          visitFields={<VisitDatesField campsite={campsite} />}
        />
        <Button label="Delete site" variant="dangerText" icon={Trash} onPress={confirmAndDelete} />
      </ScrollArea>
    </Screen>
  );
}

export function CampsiteEditScreen({ campsiteId }: { campsiteId: string }): ReactNode {
  // A campsite that is deleted here stays on screen until the back transition ends.
  const [deletedCampsite, setDeletedCampsite] = useState<Campsite>();
  const campsite = useAppSelector((state) => selectCampsiteById(state, campsiteId)) ?? deletedCampsite;
  if (!campsite) return <MissingRecordScreen recordName="site" />;
  return <CampsiteEditor campsite={campsite} onDeleteStart={() => setDeletedCampsite(campsite)} />;
}
