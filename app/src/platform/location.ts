import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import {
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type { Reading } from '@school-hr/core/contract/attendance';
import { readFrom } from './position';
import type { LocationFault } from './types';

const GOOD_ENOUGH_M = 30;

async function askPermission(): Promise<LocationFault | null> {
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
    if (status !== 'granted') {
      return status === 'unavailable' ? 'off' : 'denied';
    }
    return (await checkLocationAccuracy()) === 'reduced' ? 'approximate' : null;
  }
  const { ACCESS_FINE_LOCATION: precise, ACCESS_COARSE_LOCATION: rough } = PERMISSIONS.ANDROID;
  const statuses = await requestMultiple([precise, rough]);
  if (statuses[precise] === 'granted') {
    return null;
  }
  return statuses[rough] === 'granted' ? 'approximate' : 'denied';
}

/** For high accuracy Android asks the satellites alone, which do not reach indoors. Wi-Fi does. */
async function readOnAndroid(): Promise<Reading | LocationFault> {
  const bySatellite = readFrom(Geolocation);
  const byNetwork = readFrom(Geolocation, { enableHighAccuracy: false });
  const first = await Promise.race([bySatellite, byNetwork]);
  if (typeof first !== 'string' && first.accuracyM <= GOOD_ENOUGH_M) {
    return first;
  }
  return (await bySatellite) === 'weak' ? byNetwork : bySatellite;
}

export async function locate(): Promise<Reading | LocationFault> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  return (
    (await askPermission()) ?? (Platform.OS === 'android' ? readOnAndroid() : readFrom(Geolocation))
  );
}

export const HOW_TO_ALLOW = 'In Settings, allow Location while using the app.';

export function openLocationSettings(fault: LocationFault): Promise<unknown> {
  return fault === 'off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : openSettings();
}
