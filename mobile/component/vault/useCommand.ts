import { useSnackbar } from "@/component/common/Snackbar";
import { useAppDispatch } from "@/store/hooks";
import type { Outcome } from "@/store/outcome";
import type { AppThunk } from "@/store/store";

/** Runs a command, and shows its message if it fails. */
export const useCommand = (): ((command: AppThunk<Promise<Outcome>>, onDone?: () => void) => void) => {
  const dispatch = useAppDispatch();
  const showSnack = useSnackbar();
  return (command, onDone) =>
    void dispatch(command).then((outcome) =>
      outcome.ok ? onDone?.() : showSnack({ message: outcome.message, error: true }),
    );
};
