import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { Camera, useCameraPermission } from 'react-native-vision-camera';
import { colors } from '../../constants';
import { useQrOutput } from './useQrOutput';

// The decoder reports a code on every frame that contains it.
const SCAN_INTERVAL_MS = 2000;

const subscribeToAppState = onChange => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

const isAppActive = () => AppState.currentState === 'active';

const QrCamera = ({ onScan, onError }) => {
  const isActive = useSyncExternalStore(subscribeToAppState, isAppActive);
  const nextScanTimeRef = useRef(0);

  const handleDetect = text => {
    if (text && Date.now() >= nextScanTimeRef.current) {
      nextScanTimeRef.current = Date.now() + SCAN_INTERVAL_MS;
      onScan(text);
    }
  };
  const qrOutput = useQrOutput({ onDetect: handleDetect, onError });

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[qrOutput]}
      orientationSource="interface"
      // Android's default, a SurfaceView, ignores rounded corners and screen transitions.
      implementationMode="compatible"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export const QrScanner = ({ onScan, onUnavailable, style }) => {
  const { hasPermission, requestPermission } = useCameraPermission();

  const requestCameraAccess = useEffectEvent(async () => {
    const isGranted = await requestPermission().catch(() => false);
    if (!isGranted) {
      onUnavailable();
    }
  });
  useEffect(() => {
    if (!hasPermission) {
      requestCameraAccess();
    }
  }, [hasPermission]);

  return (
    <View style={[styles.viewfinder, style]}>
      {hasPermission && (
        <QrCamera onScan={onScan} onError={() => onUnavailable()} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  viewfinder: { overflow: 'hidden', backgroundColor: colors.text },
});
