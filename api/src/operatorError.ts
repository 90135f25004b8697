/** A failure that whoever ran the command can mend. It is printed as a message, with no stack. */
export class OperatorError extends Error {}
