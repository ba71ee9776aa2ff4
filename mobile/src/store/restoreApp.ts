import { resolveLanguage } from '@hoverbook/core/common/language';
import { v4 as createUuid } from 'uuid';
import { getDeviceKey } from '../services/storageKeys';
import type { AppThunk } from './createAppStore';
import { environmentChanged } from './environmentSlice';
import { restorePreferences } from './preferencesSlice';
import { saveValues } from './saveValues';
import { deviceIdentified } from './sessionSlice';
import { restoreSession } from './sessionThunks';

const INSTALLATION_KEY = getDeviceKey('installation');

/** The format of everything that the app stores. Changing it needs a migration, run from here. */
const STORAGE_FORMAT_VERSION = 1;

interface Installation {
  deviceId: string;
  formatVersion: number;
}

function restoreInstallation(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    let installation = await storage.readValue<Installation>(INSTALLATION_KEY);
    if (!installation) {
      installation = { deviceId: createUuid(), formatVersion: STORAGE_FORMAT_VERSION };
      await dispatch(saveValues({ [INSTALLATION_KEY]: installation }));
    }
    dispatch(deviceIdentified(installation.deviceId));
  };
}

/** Loads what the first screen needs. It uses no network. */
export function restoreApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    dispatch(environmentChanged({ systemLanguage: resolveLanguage(device.getLocale()) }));
    await Promise.all([
      dispatch(restoreInstallation()),
      dispatch(restorePreferences()),
      dispatch(restoreSession()),
    ]);
  };
}
