import Flashlight from 'lucide-react-native/icons/flashlight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';
import { Dial } from '../../../ui/Dial';
import { Icon } from '../../../ui/Icon';
import { useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const FACE_RADIUS = 80;
const LENS_RADIUS = 62;

interface TorchToggleProps {
  size: number;
  isOn: boolean;
  onPress: () => void;
}

export function TorchToggle({ size, isOn, onPress }: TorchToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable role="switch" aria-checked={isOn} aria-label="Flashlight" onPress={onPress}>
      <Dial size={size} faceRadius={FACE_RADIUS}>
        {isOn && <Circle r={FACE_RADIUS} fill={colors.accent} fillOpacity={0.35} />}
        <Circle
          r={LENS_RADIUS}
          fill={isOn ? colors.accent : colors.header}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
      </Dial>
      <View style={styles.icon}>
        <Icon icon={Flashlight} size={size * 0.32} color={isOn ? 'onAccent' : 'accent'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
