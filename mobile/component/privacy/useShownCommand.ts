import { useState } from "react";
import { useAppDispatch } from "@/store/hooks";
import type { Outcome } from "@/store/outcome";
import type { AppThunk } from "@/store/store";

interface ShownCommand {
  busy: boolean;
  error: string | null;
  run: () => void;
  clearError: () => void;
}

/** A command that waits on the server, with its progress and failure for showing in place. */
export const useShownCommand = (command: () => AppThunk<Promise<Outcome>>): ShownCommand => {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const run = async (): Promise<void> => {
    setBusy(true);
    setError(null);
    const outcome = await dispatch(command());
    setBusy(false);
    if (!outcome.ok) setError(outcome.message);
  };
  return { busy, error, run: () => void (busy || run()), clearError: () => setError(null) };
};
