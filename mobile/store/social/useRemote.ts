import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import type { SocialCall } from "@/services/social/socialApi";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { Outcome } from "@/store/outcome";
import { selectOnline } from "@/store/sync/phoneSlice";
import { callServer } from "./callServer";

export interface Remote<Data> {
  /** Null until this call has been answered. */
  outcome: Outcome<{ data: Data }> | null;
  /** What is shown stays until the new answer is in. */
  reload: () => Promise<void>;
}

/**
 * The server's answer, held only while the screen is open. It is asked for again on coming back to the screen and on
 * regaining signal. `call` must keep its identity for as long as it is the same question.
 */
export const useRemote = <Data>(call: SocialCall<Data>): Remote<Data> => {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const [answered, setAnswered] = useState<{ call: SocialCall<Data>; outcome: Outcome<{ data: Data }> }>();
  const latestTurn = useRef(0);

  const reload = useCallback(async () => {
    const turn = ++latestTurn.current;
    const outcome = await dispatch(callServer(call));
    if (turn === latestTurn.current) setAnswered({ call, outcome });
  }, [call, dispatch]);

  useFocusEffect(
    useCallback(() => {
      if (online) void reload();
    }, [online, reload]),
  );

  return { outcome: answered?.call === call ? answered.outcome : null, reload };
};
