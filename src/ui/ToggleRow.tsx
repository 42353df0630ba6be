import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { useTheme } from './theme';

export interface CheckableRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'maxDetailLineCount' | 'action'
> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
}

export function ToggleRow({
  isChecked,
  onChange,
  ...props
}: CheckableRowProps & Pick<ListRowProps, 'icon'>): ReactNode {
  const { colors } = useTheme();
  const trackStyle = isChecked
    ? [styles.checkedTrack, { backgroundColor: colors.primaryFill, borderColor: colors.primary }]
    : { borderColor: colors.textMuted };
  const toggle = (
    <View style={[styles.track, trackStyle]}>
      <View
        style={
          isChecked
            ? [styles.checkedThumb, { backgroundColor: colors.onFill }]
            : [styles.thumb, { borderColor: colors.textMuted }]
        }
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={toggle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 1.5,
    borderRadius: 16,
  },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 18, height: 18, marginLeft: 3, borderWidth: 2, borderRadius: 9 },
  checkedThumb: { width: 24, height: 24, borderRadius: 12 },
});
