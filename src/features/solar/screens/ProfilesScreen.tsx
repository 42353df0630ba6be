import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement, type ReactNode } from 'react';
import { joinDetails } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { CardRow } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { Dialog } from '../../../ui/overlays/Dialog';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import { EditProfileSheet, SaveProfileSheet } from '../components/ProfileSheets';
import { BatteryIllustration } from '../components/SolarIllustrations';
import { loadProfile } from '../solarCommands';
import {
  selectActiveProfile,
  selectHasSolarInputs,
  selectHasUnsavedInputs,
  selectSavedSetups,
  type SavedSetup,
} from '../solarSelectors';
import type { SolarProfile } from '../solarSetup';

type OverlayState =
  | { type: 'save'; pendingProfile?: SolarProfile }
  | { type: 'confirmLoad'; pendingProfile: SolarProfile }
  | { type: 'edit'; savedSetup: SavedSetup };

export function ProfilesScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { formatWithUnit, formatCount } = useFormatter();
  const savedSetups = useAppSelector(selectSavedSetups);
  const activeProfile = useAppSelector(selectActiveProfile);
  const hasInputs = useAppSelector(selectHasSolarInputs);
  const hasUnsavedInputs = useAppSelector(selectHasUnsavedInputs);
  const [overlay, setOverlay] = useState<OverlayState>();
  const closeOverlay = (): void => setOverlay(undefined);

  async function loadAndLeave(profile: SolarProfile): Promise<void> {
    closeOverlay();
    if ((await dispatch(loadProfile(profile.id))).isCommitted) navigation.popTo('Solar');
  }

  function renderSavedSetup({ item: savedSetup, index }: { item: SavedSetup; index: number }): ReactElement {
    const { inputs: profile, loads } = savedSetup;
    const isActive = profile === activeProfile;
    return (
      <CardRow isFirst={index === 0} isLast={index === savedSetups.length - 1}>
        <ListRow
          icon={isActive ? BookmarkCheck : Bookmark}
          title={profile.name}
          detail={joinDetails([
            isActive && (hasUnsavedInputs ? 'Edited' : 'In use'),
            formatWithUnit(profile.batteryAh, 'Ah'),
            formatWithUnit(profile.panelW, 'W'),
            formatCount(loads.length, 'load'),
          ])}
          onPress={() =>
            hasUnsavedInputs
              ? setOverlay({ type: 'confirmLoad', pendingProfile: profile })
              : loadAndLeave(profile)
          }
          action={
            <IconButton
              variant="plain"
              icon={Pencil}
              label={`Edit ${profile.name}`}
              onPress={() => setOverlay({ type: 'edit', savedSetup })}
            />
          }
        />
      </CardRow>
    );
  }

  return (
    <Screen
      title="Profiles"
      subtitle={savedSetups.length > 0 && 'Tap one to load it'}
      footer={
        hasInputs && (
          <Button
            label="Save current setup"
            icon={BookmarkPlus}
            onPress={() => setOverlay({ type: 'save' })}
          />
        )
      }
    >
      {savedSetups.length > 0 ? (
        <List data={savedSetups} keyExtractor={({ inputs }) => inputs.id} renderItem={renderSavedSetup} />
      ) : (
        <ScrollArea>
          <EmptyState
            illustration={<BatteryIllustration />}
            title="No profiles yet"
            message="Save your setup under a name to switch between summer and winter, or to try an upgrade."
          />
        </ScrollArea>
      )}
      {overlay?.type === 'confirmLoad' && (
        <Dialog
          title="Save your current setup first?"
          message={`Loading “${overlay.pendingProfile.name}” replaces the battery, panels and loads that you have not saved.`}
          onDismiss={closeOverlay}
        >
          <Button label="Save first" onPress={() => setOverlay({ ...overlay, type: 'save' })} />
          <Button
            label="Load without saving"
            variant="secondary"
            onPress={() => loadAndLeave(overlay.pendingProfile)}
          />
          <Button label="Cancel" variant="text" onPress={closeOverlay} />
        </Dialog>
      )}
      {overlay?.type === 'save' && (
        <SaveProfileSheet
          onSaved={(name) => {
            showToast({ message: `Saved ${name}` });
            if (overlay.pendingProfile) void loadAndLeave(overlay.pendingProfile);
          }}
          onClose={closeOverlay}
        />
      )}
      {overlay?.type === 'edit' && (
        <EditProfileSheet savedSetup={overlay.savedSetup} onClose={closeOverlay} />
      )}
    </Screen>
  );
}
