import { PermissionsAndroid, Platform, type Permission } from 'react-native';

/** iOS needs none here: it prompts when the manager is created and reports refusal as a state. */
function listRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= 31
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function hasBluetoothPermission(): Promise<boolean> {
  const results = await Promise.all(
    listRequiredPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

export async function requestBluetoothPermission(): Promise<void> {
  if (!(await hasBluetoothPermission()))
    await PermissionsAndroid.requestMultiple(listRequiredPermissions());
}
