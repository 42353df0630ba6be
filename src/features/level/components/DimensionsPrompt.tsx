import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import type { Vehicle } from '../../vehicles/vehicle';
import { FridgeBadge } from './LevelingGuide';

export function DimensionsPrompt({ vehicle }: { vehicle: Vehicle | undefined }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <View style={styles.badgeRow}>
        <FridgeBadge />
      </View>
      <RowCard>
        <ListRow
          icon={Ruler}
          title="Add your rig’s dimensions"
          detail="See how many blocks each side needs"
          onPress={() => navigation.navigate('VehicleEdit', vehicle && { vehicleId: vehicle.id })}
        />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  badgeRow: { minHeight: 22, flexDirection: 'row', justifyContent: 'center' },
});
