import { useAppDispatch } from "@/store/hooks";
import type { Outcome } from "@/store/outcome";
import type { AppThunk } from "@/store/store";
import { useSnackbar } from "./Snackbar";

/** Dispatches a command and shows its failure until it is closed. Resolves to whether it worked. */
export const useReportedCommand = (): ((command: AppThunk<Promise<Outcome>>) => Promise<boolean>) => {
  const dispatch = useAppDispatch();
  const showSnack = useSnackbar();
  return async (command) => {
    const outcome = await dispatch(command);
    if (!outcome.ok) showSnack({ message: outcome.message, error: true });
    return outcome.ok;
  };
};
