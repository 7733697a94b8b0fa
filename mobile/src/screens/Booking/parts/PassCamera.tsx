import { useText } from '@fleet/client';
import { CameraView, useCameraPermissions } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Text } from '../../../components';
import { radii } from '../../../theme';
import { bookingMessages } from '../booking-messages';

export function PassCamera({ onScan }: { onScan: (text: string) => void }): ReactElement | null {
  const t = useText(bookingMessages);
  const [permission, askPermission] = useCameraPermissions();
  if (!permission) return null;
  if (permission.granted) {
    return (
      <CameraView
        style={styles.camera}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => onScan(data)}
      />
    );
  }
  return permission.canAskAgain ? (
    <Button kind="secondary" icon="camera" label={t('useCamera')} onPress={askPermission} />
  ) : (
    <Text color="secondary">{t('cameraOff')}</Text>
  );
}

const styles = StyleSheet.create({
  camera: { height: 220, borderRadius: radii.list, overflow: 'hidden' },
});
