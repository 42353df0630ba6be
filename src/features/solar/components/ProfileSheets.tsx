import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { nameSchema } from '../../../lib/fieldSchemas';
import { normalizeText } from '../../../lib/text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { TextEntrySheet } from '../../../ui/forms/TextEntrySheet';
import { useConfirm } from '../../../ui/overlays/ConfirmProvider';
import { useFormatter } from '../../../ui/useFormatter';
import { deleteProfile, renameProfile, saveProfile } from '../solarCommands';
import { selectActiveProfile, selectSavedSetups, type SavedSetup } from '../solarSelectors';
import type { SolarProfile } from '../solarSetup';

function findProfileByName(savedSetups: readonly SavedSetup[], name: string): SolarProfile | undefined {
  return savedSetups.find(({ inputs }) => normalizeText(inputs.name) === normalizeText(name))?.inputs;
}

export function SaveProfileSheet({
  onSaved,
  onClose,
}: {
  onSaved: (name: string) => void;
  onClose: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const savedSetups = useAppSelector(selectSavedSetups);
  const activeProfile = useAppSelector(selectActiveProfile);

  function confirmReplacement(profile: SolarProfile): Promise<boolean> {
    return requestConfirmation({
      title: `Replace ${profile.name}?`,
      message: 'A profile with this name is already saved. Its battery, panels and loads will be replaced.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  async function saveUnderName(name: string): Promise<boolean> {
    const replacedProfile = findProfileByName(savedSetups, name);
    if (replacedProfile && replacedProfile !== activeProfile && !(await confirmReplacement(replacedProfile)))
      return false;
    const { isCommitted } = await dispatch(saveProfile({ name, replacedProfileId: replacedProfile?.id }));
    if (isCommitted) onSaved(name);
    return isCommitted;
  }

  return (
    <TextEntrySheet
      title="Save profile"
      label="Profile name"
      hint={activeProfile && 'Keep the name to update this profile, or type a new one to keep both.'}
      initialText={activeProfile?.name ?? ''}
      schema={nameSchema}
      onSubmit={saveUnderName}
      onClose={onClose}
    />
  );
}

export function EditProfileSheet({
  savedSetup,
  onClose,
}: {
  savedSetup: SavedSetup;
  onClose: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const { formatCount } = useFormatter();
  const savedSetups = useAppSelector(selectSavedSetups);
  const { inputs: profile, loads } = savedSetup;
  const otherSetups = savedSetups.filter(({ inputs }) => inputs.id !== profile.id);

  async function confirmAndDelete(): Promise<void> {
    const loadsSuffix = loads.length === 0 ? '' : ` and its ${formatCount(loads.length, 'load')}`;
    const isConfirmed = await requestConfirmation({
      title: `Delete ${profile.name}?`,
      message: `The profile${loadsSuffix} will be deleted. What is in the calculator now stays.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await dispatch(deleteProfile(profile.id))).isCommitted) onClose();
  }

  return (
    <TextEntrySheet
      title="Edit profile"
      label="Profile name"
      initialText={profile.name}
      schema={nameSchema.refine(
        (name) => !findProfileByName(otherSetups, name),
        'Another profile has this name',
      )}
      onSubmit={async (name) => (await dispatch(renameProfile({ profileId: profile.id, name }))).isCommitted}
      onClose={onClose}
    >
      <Button label="Delete profile" variant="dangerText" icon={Trash} onPress={confirmAndDelete} />
    </TextEntrySheet>
  );
}
