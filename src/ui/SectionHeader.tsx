import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  icon?: LucideIcon;
  /** Short text at the end of the line, such as a count. */
  detail?: string;
}

export function SectionHeader({ title, icon, detail }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {icon && <Icon icon={icon} size={16} color="textMuted" />}
      <Text role="heading" variant="section" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="badge" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** A section header above its content. */
export function Section({ children, ...props }: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader {...props} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 2, paddingTop: 4 },
  title: { flex: 1 },
  section: { gap: 8 },
});
