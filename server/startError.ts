/** A reason not to start that the operator can mend. The command line prints its message and no stack. */
export class StartError extends Error {}
