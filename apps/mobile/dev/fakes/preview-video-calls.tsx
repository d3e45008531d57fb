import { SECOND_MS } from '@portal/contract/durations';
import { Camera, CameraView } from 'expo-camera';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { StyleSheet } from 'react-native';
import type { VideoCalls } from '../../src/ports/video-calls';
import { AppText } from '../../src/ui/app-text';
import { Icon } from '../../src/ui/icon';
import { Column } from '../../src/ui/layout';
import { createSimulatedVideoCall } from './simulated-video-call';

const DOCTOR_ARRIVAL_DELAY_MS = 3 * SECOND_MS;

function waitForDoctor(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DOCTOR_ARRIVAL_DELAY_MS));
}

/** Shows the real camera and a simulated doctor. No audio or video leaves the device. */
export const previewVideoCalls: VideoCalls = {
  hasPermissions: async () => (await Camera.getCameraPermissionsAsync()).granted,

  requestPermissions: async () => (await Camera.requestCameraPermissionsAsync()).granted,

  createCall: (options) => createSimulatedVideoCall(options, waitForDoctor),

  LocalVideo: ({ facing }) => <CameraView facing={facing} style={StyleSheet.absoluteFill} />,

  RemoteVideo: () => (
    <Column isFlexible gap="md" style={{ alignItems: 'center', justifyContent: 'center' }}>
      <Icon icon={Stethoscope} color="onHeader" size={72} />
      <AppText color="onHeader">Simulated doctor</AppText>
    </Column>
  ),
};
