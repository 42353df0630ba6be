import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button, ButtonRow } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { LoadRow } from '../components/LoadRow';
import { CompactResultHeader } from '../components/ResultHeader';
import { LanternIllustration } from '../components/SolarIllustrations';
import { updateSolarInputs } from '../solarCommands';
import { selectDraftLoads, selectSolarAnalysis } from '../solarSelectors';

export function LoadsScreen({ isFirstSetup }: { isFirstSetup?: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const loads = useAppSelector(selectDraftLoads);
  const totalLoadWh = useAppSelector((state) => selectSolarAnalysis(state).balance.loadWh);
  const hasLoads = loads.length > 0;

  async function finishSetup(): Promise<void> {
    // Creates the draft row if the user accepted every default.
    if ((await dispatch(updateSolarInputs({}))).isCommitted) navigation.popTo('Solar');
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Add load"
        icon={Plus}
        variant={isFirstSetup && hasLoads ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('SolarLoadEdit')}
      />
      {isFirstSetup && (
        <Button label="Done" variant={hasLoads ? 'primary' : 'secondary'} onPress={finishSetup} />
      )}
    </ButtonRow>
  );
  return (
    <Screen
      title="Loads"
      subtitle={isFirstSetup && 'Step 3 of 3'}
      headerContent={<CompactResultHeader />}
      footer={footer}
    >
      {hasLoads ? (
        <List
          data={loads}
          keyExtractor={(load) => load.id}
          renderItem={({ item: load, index }) => (
            <LoadRow
              load={load}
              totalLoadWh={totalLoadWh}
              isFirst={index === 0}
              isLast={index === loads.length - 1}
            />
          )}
        />
      ) : (
        <ScrollArea>
          <EmptyState
            illustration={<LanternIllustration />}
            title="No loads yet"
            message="Add your fridge, lights and anything else that runs on the battery."
          />
        </ScrollArea>
      )}
    </Screen>
  );
}
