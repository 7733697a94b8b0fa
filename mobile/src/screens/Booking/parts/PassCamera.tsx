import { useText } from '@fleet/client';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Text } from '../../../components';
import { openSettings } from '../../../platform/settings';
import { radii } from '../../../theme';
import { bookingMessages } from '../booking-messages';

export function PassCamera({ onScan }: { onScan: (text: string) => void }): ReactElement | null {
  const t = useText(bookingMessages);
  const [permission, askPermission] = useCameraPermissions();
  const [hasFailed, setFailed] = useState(false);
  if (!permission) return null;
  if (hasFailed) return <Text color="secondary">{t('cameraFailed')}</Text>;
  if (permission.granted) {
    return (
      <CameraView
        style={styles.camera}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onMountError={() => setFailed(true)}
        onBarcodeScanned={({ data }) => onScan(data)}
      />
    );
  }
  return permission.canAskAgain ? (
    <Button kind="secondary" icon="camera" label={t('useCamera')} onPress={askPermission} />
  ) : (
    <>
      <Text color="secondary">{t('cameraOff')}</Text>
      <Button small kind="secondary" label={t('allowCamera')} onPress={openSettings} />
    </>
  );
}

const styles = StyleSheet.create({
  camera: { height: 220, borderRadius: radii.list, overflow: 'hidden' },
});
