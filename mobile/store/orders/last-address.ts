import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeliveryAddress } from '@zagaye/contract';

interface LastAddressState {
  deliverTo: DeliveryAddress | null;
}

declare module '@/store/types' {
  interface RootState {
    lastAddress: LastAddressState;
  }
}

export const lastAddressSlice = createSlice({
  name: 'lastAddress',
  initialState: { deliverTo: null } as LastAddressState,
  reducers: {
    addressUsed(state, { payload }: PayloadAction<DeliveryAddress>) {
      state.deliverTo = payload;
    },
  },
  selectors: { selectLastAddress: (state) => state.deliverTo },
});

export const { addressUsed } = lastAddressSlice.actions;
export const { selectLastAddress } = lastAddressSlice.selectors;
