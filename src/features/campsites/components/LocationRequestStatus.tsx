import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocationErrorCode } from '../../../platform/LocationSource';
import { LocationErrorNotice } from '../../../ui/LocationErrorNotice';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';

interface LocationRequestStatusProps {
  /** Undefined while the request is pending. */
  errorCode: LocationErrorCode | undefined;
  onRetry: () => void;
}

export function LocationRequestStatus({ errorCode, onRetry }: LocationRequestStatusProps): ReactNode {
  if (errorCode) return <LocationErrorNotice errorCode={errorCode} onRetry={onRetry} />;
  return (
    <View style={styles.pending}>
      <Spinner label="Finding your position" />
      <Text variant="rowTitle" isCentered>
        Finding your position…
      </Text>
      <Text variant="detail" color="textMuted" isCentered>
        GPS needs no signal, only open sky. It can take up to 30 seconds.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ pending: { gap: 8, padding: 16 } });
