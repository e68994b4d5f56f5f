/** A reason not to start that the operator can fix. The command prints it as one line, without a stack. */
export class StartupError extends Error {}
