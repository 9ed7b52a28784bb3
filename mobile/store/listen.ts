import { addListener } from "@reduxjs/toolkit";
import type { Unsubscribe } from "@/services/device/device";
import type { Services } from "@/services/services";
import type { AppDispatch, AppThunk, RootState } from "./store";

/** Dispatch it to follow actions: `dispatch(listen({ actionCreator, effect }))` answers with the way to stop. */
export const listen = addListener.withTypes<RootState, AppDispatch, Services>();

/** Runs `react` whenever the selected value becomes another. */
export const onChange =
  <Value>(select: (state: RootState) => Value, react: (value: Value) => void): AppThunk<Unsubscribe> =>
  (dispatch, getState) => {
    let last = select(getState());
    return dispatch(
      listen({
        predicate: (_action, state) => select(state) !== last,
        effect: () => react((last = select(getState()))),
      }),
    );
  };
