import { getCell, getCellCenter } from '@hoverbook/core/geo/cells';
import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import { updateProfile } from '../account/accountApi';
import type { AppThunk } from '../createAppStore';
import { fetchPosition } from '../places/positionSlice';
import { selectUser } from '../sessionSlice';
import { toastShown } from '../toastSlice';
import { pilotApi } from './pilotApi';

const NO_POSITION_TEXT = {
  zh: '还未获取到你的位置，附近飞手暂时看不到你',
  en: 'Pilots will not see you until your location is found',
};

/** Does nothing unless the member shares. Only the centre of the cell leaves the phone. */
export function publishLocation(position: Coordinate): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectUser(getState())?.shareLocation) return;
    const cellCenter = getCellCenter(getCell(position));
    await dispatch(pilotApi.endpoints.saveLocation.initiate(cellCenter, { track: false })).unwrap();
  };
}

export function setLocationSharing(shareLocation: boolean): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(updateProfile({ shareLocation }));
    if (!shareLocation) return;
    const result = await dispatch(fetchPosition());
    if (result.status === 'found') await dispatch(publishLocation(result.coordinate));
    else dispatch(toastShown({ message: NO_POSITION_TEXT, kind: 'info' }));
  };
}
