import { Bank } from '../../services/exam/Bank';
import type { RootState } from '../rootReducer';

// Not in bankSlice, which loads before the first screen: `Bank` imports the zod schemas.
const EMPTY_BANK = new Bank([]);

export const selectBank = (state: RootState) => state.bank.bank ?? EMPTY_BANK;

export const selectIsBankLoaded = (state: RootState) => state.bank.bank !== null;
