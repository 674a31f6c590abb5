import { createSlice } from '@reduxjs/toolkit';

export const balanceVisibilitySlice = createSlice({
  name: 'balanceVisibility',
  initialState: { hidden: false },
  reducers: { balanceToggled: (state) => void (state.hidden = !state.hidden) },
  selectors: { selectBalanceHidden: (state) => state.hidden },
});

export const { balanceToggled } = balanceVisibilitySlice.actions;
export const { selectBalanceHidden } = balanceVisibilitySlice.selectors;

declare module '@/store/types' {
  interface RootState {
    balanceVisibility: ReturnType<typeof balanceVisibilitySlice.reducer>;
  }
}
