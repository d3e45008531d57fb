import * as healthKit from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';
import * as healthConnect from 'react-native-health-connect';
import type { HealthStore } from '../ports/health-store';
import { deviceClock } from './device-clock';
import { createHealthConnectStore } from './health-connect-store';
import { createHealthKitStore } from './health-kit-store';

export const deviceHealthStore: HealthStore =
  Platform.OS === 'ios'
    ? createHealthKitStore(healthKit, deviceClock)
    : createHealthConnectStore(healthConnect, deviceClock);
