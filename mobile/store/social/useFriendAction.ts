import { useState } from "react";
import type { SocialCall } from "@/services/social/socialApi";
import { useAppDispatch } from "@/store/hooks";
import { callServer } from "./callServer";

interface FriendAction<Name> {
  running: Name | null;
  problem: string | null;
  run: (name: Name, call: SocialCall<unknown>) => Promise<void>;
}

/** Stays running until `onChanged` has brought in the result, so that a pill is never pressed twice for one thing. */
export const useFriendAction = <Name extends string>(onChanged: () => Promise<void> | void): FriendAction<Name> => {
  const dispatch = useAppDispatch();
  const [running, setRunning] = useState<Name | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  const run = async (name: Name, call: SocialCall<unknown>): Promise<void> => {
    if (running) return;
    setRunning(name);
    setProblem(null);
    const outcome = await dispatch(callServer(call));
    if (outcome.ok) await onChanged();
    else setProblem(outcome.message);
    setRunning(null);
  };

  return { running, problem, run };
};
